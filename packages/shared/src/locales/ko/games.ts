import type { Translation } from '../../i18n';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
    unreadable: {
        title: '이 경기를 읽을 수 없습니다',
        message: '경기는 그대로 보관되어 있고 다른 경기는 안전합니다. 자세한 내용은 설정에서 확인하세요.',
    },
};
