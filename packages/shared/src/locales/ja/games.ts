import type { Translation } from '../../i18n';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
    unreadable: {
        title: 'この試合を読み込めません',
        message: 'データはそのまま保管され、ほかの試合は無事です。詳しくは設定をご覧ください。',
    },
};
