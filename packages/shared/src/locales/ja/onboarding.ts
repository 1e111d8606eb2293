import type { Translation } from '../../i18n';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: Translation<typeof english> = {
    tagline: '試合のテンポについていくスコアブック。',
    teamName: 'チーム名',
    teamExample: '例：青葉フォックス',
    start: 'チームを作成',
    privacy: 'アカウント不要。オフラインで使え、データはこの端末に保存されます。',
};
