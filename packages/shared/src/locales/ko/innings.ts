import type { Translation } from '../../i18n';
import type { innings as english } from '../en/innings';

export const innings: Translation<typeof english> = {
    title: '수비 계획',
    open: '수비 계획',
    inning: '이닝',
    inningNumber: '{{number}}회',
    fill: '이닝 채우기',
    tryAnother: '다른 배치',
    replan: '다시 계획',
    remove: '계획 삭제',
    empty: {
        title: '모두에게 공평한 기회',
        message: '한 번 누르면 벤치와 포지션을 돌아가며 배치합니다. 1회 수비와 고정은 그대로 둡니다.',
        orderNotice: '계획을 만들면 타순이 ‘전원’으로 바뀌어, 수비를 교대해도 타순은 그대로입니다.',
    },
    orderSwitched: '타순이 ‘전원’으로 바뀌었습니다.',
    paused: '수비 계획이 일시 중지되었습니다. 타순을 ‘전원’으로 바꾸면 다시 적용됩니다.',
    fair: '모두에게 공평합니다. 모든 규칙을 지켰습니다.',
    allPlayed: '계획할 이닝이 남아 있지 않습니다.',
    noAlternative: '고정과 제외 포지션 때문에 다른 배치가 없습니다.',
    noFairerPlan: '지금의 선수, 고정, 1회 수비로는 더 공평한 배치를 찾지 못했습니다.',
    zoneShort: {
        infield: '내',
        outfield: '외',
        bench: '벤',
    },
    legend: '내: 내야(투수·포수 포함), 외: 외야, 벤: 벤치. 선수를 눌러 이닝을 바꾸거나 고정하세요.',
    rules: {
        barredPosition: '제외 포지션에 배치됨',
        restingPitcher: '휴식 중인데 등판함',
        ineligibleCatcher: '투구수가 많은데 포수로 나섬',
        returnToMound: '강판 후 다시 등판함',
        openPosition: '빈 포지션이 있음',
        unevenBench: '다른 선수보다 먼저 또 쉼',
        consecutiveBench: '두 이닝 연속 벤치',
        noInfieldInning: '4회까지 내야 수비가 없음',
        seasonBench: '올 시즌 더 쉬었는데 오늘도 더 쉼',
        batteryOutOfPosition: '본래 포지션이 아닌 투수·포수',
    },
    sheet: {
        position: '포지션',
        lock: '이 이닝 고정',
        lockToEnd: '마지막 이닝까지 유지',
        unlockAll: '모든 이닝 고정 해제',
    },
    card: {
        title: '더그아웃 카드',
    },
    setup: {
        ready: '이 라인업의 수비 계획을 함께 사용합니다.',
        adjusted: '수비 계획은 이 경기의 선수, 투수, 이닝 수에 맞게 조정됩니다.',
    },
    offer: {
        changes: '{{inning}} 계획: {{moves}}',
        apply: '적용',
        view: '계획 보기',
        playersChanged: '계획을 세운 뒤 선수가 오거나 빠졌습니다.',
        pitcherChanged: '투수가 계획과 다릅니다.',
        defenseChanged: '계획이 경기 상황과 맞지 않습니다.',
        replanned: '남은 이닝을 다시 계획했습니다.',
    },
};
