import type { Translation } from '../../i18n';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: Translation<typeof english> = {
    tagline: '경기 속도를 따라가는 기록지.',
    teamName: '팀 이름',
    teamExample: '예: 한강 폭스',
    start: '팀 만들기',
    privacy: '계정이 필요 없습니다. 오프라인에서도 작동하며 데이터는 이 기기에만 저장됩니다.',
};
