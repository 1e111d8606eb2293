import type { Translation } from '../../i18n';
import type { share as english } from '../en/share';

export const share: Translation<typeof english> = {
    format: '이미지 비율',
    standard: '기본',
    story: '9:16',
    square: '1:1',
    shareImage: '이미지 공유',
    saveImage: '이미지 저장',
    saved: '이미지를 저장했습니다',
    denied: '사진에 저장할 권한이 없습니다. 공유는 할 수 있습니다.',
    failed: '공유하지 못했습니다. 다시 시도하세요.',
    permissions: {
        pick: '선택한 사진을 선수 사진으로 사용합니다.',
        save: '내보낸 이미지를 사진에 저장합니다.',
    },
};
