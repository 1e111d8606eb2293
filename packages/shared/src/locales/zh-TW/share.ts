import type { Translation } from '../../i18n';
import type { share as english } from '../en/share';

export const share: Translation<typeof english> = {
    format: '圖片比例',
    standard: '標準',
    story: '9:16',
    square: '1:1',
    shareImage: '分享圖片',
    saveImage: '儲存圖片',
    saved: '已儲存圖片',
    denied: 'Rosinbook 無法存到照片，但仍可分享圖片。',
    failed: '無法分享，請再試一次。',
    permissions: {
        pick: 'Rosinbook 會將你選的照片設為球員照片。',
        save: 'Rosinbook 會將你匯出的圖片存到照片。',
    },
};
