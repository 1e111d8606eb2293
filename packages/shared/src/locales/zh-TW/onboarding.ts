import type { Translation } from '../../i18n';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: Translation<typeof english> = {
    tagline: '跟得上比賽節奏的紀錄簿。',
    teamName: '球隊名稱',
    teamExample: '例如：河濱飛狐',
    start: '建立球隊',
    privacy: '不需帳號，離線也能用，資料只存在這部裝置。',
};
