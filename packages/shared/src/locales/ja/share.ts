import type { Translation } from '../../i18n';
import type { share as english } from '../en/share';

export const share: Translation<typeof english> = {
    format: '画像の形',
    standard: '標準',
    story: '9:16',
    square: '1:1',
    shareImage: '画像を共有',
    saveImage: '画像を保存',
    saved: '画像を保存しました',
    denied: '写真への保存が許可されていません。共有はできます。',
    failed: '共有できませんでした。もう一度お試しください。',
    permissions: {
        pick: '選んだ写真を選手の写真として使います。',
        save: '書き出した画像を写真に保存します。',
    },
};
