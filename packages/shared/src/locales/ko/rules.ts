import type { Translation } from '../../i18n';
import type { rules as english } from '../en/rules';

export const rules: Translation<typeof english> = {
    title: '팀 규칙',
    intro: '변경 사항은 바로 저장됩니다. 새 경기는 이 규칙으로 시작하고, 이전 경기의 규칙은 그대로 유지됩니다.',
    innings: '이닝',
    inningCount_other: '{{count}}이닝',
    extraRunner: {
        title: '승부치기 주자',
        detail: '연장전에서 매 공격을 시작할 때 주자를 두는 베이스입니다.',
        none: '없음',
    },
    runCap: {
        title: '이닝 득점 제한',
        detail: '정해진 점수를 내면 공수를 교대합니다.',
        runs: '이닝당 최대 득점',
        open: '마지막 이닝은 무제한',
        openDetail: '마지막 이닝과 연장전에는 제한이 없습니다.',
    },
    mercy: {
        title: '콜드게임',
        detail: '점수 차가 크면 경기를 일찍 끝낼 수 있습니다.',
        runs: '점수 차',
        afterInning: '적용 이닝',
        add: '기준 추가',
        remove: '이 기준 삭제',
    },
    earnedRuns: {
        title: '자책점',
        simple: {
            title: '간단 방식',
            detail: '실책이 나온 이닝의 실점은 모두 비자책입니다.',
        },
        rulebook: {
            title: '공식 규칙',
            detail: '실책과 포일이 없었다고 보고 이닝을 다시 계산합니다.',
        },
    },
    brief: {
        none: '득점 제한·콜드게임 없음',
        runCap: '이닝당 {{runs}}점 제한',
        mercy: '{{afterInning}}회 {{runs}}점 차 콜드',
        pitches: '{{pitches}}구 제한',
    },
};
