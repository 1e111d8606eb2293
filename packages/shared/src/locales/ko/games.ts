import type { Translation } from '../../i18n';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
    unreadable: {
        title: '이 경기를 읽을 수 없습니다',
        message: '경기는 그대로 보관되어 있고 다른 경기는 안전합니다. 자세한 내용은 설정에서 확인하세요.',
    },
    create: '경기 만들기',
    empty: {
        title: '아직 경기가 없습니다',
        message: '여기서 경기를 기록하면 시즌 기록이 저절로 채워집니다.',
    },
    state: {
        draft: '시작 전',
        inProgress: '진행 중',
        suspended: '일시 중단',
        final: '경기 종료',
        finalAfter: '{{innings}}회 종료',
        scoreOnly: '점수만 입력',
    },
    continue: {
        draft: '경기 시작',
        inProgress: '기록으로 돌아가기',
        suspended: '경기 재개',
        final: '경기 다시 열기',
    },
    delete: '경기 삭제',
    deleted: '{{opponent}}전을 삭제했습니다',
    setup: {
        title: '경기 설정',
        modes: {
            live: '실시간 기록',
            scoreOnly: '최종 점수만',
        },
        opponent: '상대 팀',
        date: '날짜',
        side: '홈 / 원정',
        bats: {
            home: '수비부터 시작합니다.',
            away: '공격부터 시작합니다.',
        },
        runs: {
            us: '우리 득점',
            them: '상대 득점',
        },
        scoreOnlyHint: '기록하지 못한 경기에 사용하세요. 팀 전적에는 반영되지만 선수 기록과 투구수는 남지 않습니다.',
        saveResult: '결과 저장',
        auto: '자동',
        moreLineups: '더 보기…',
        everyoneBats: '전원 타격',
        openPositions: '빈 자리: {{positions}}. 그대로 시작하고 선수가 오면 추가할 수 있습니다.',
        noPlayers: '선수가 없으면 점수만 남고 개인 기록은 남지 않습니다.',
        notToday: '오늘이 아닙니다. 투수 휴식일은 이 날짜부터 계산됩니다.',
    },
    edit: {
        title: '경기 수정',
        rules: '이 경기의 규칙',
    },
    ratings: {
        title: '선수 평가',
        edit: '평점 수정',
        hint: '누를 때마다 평점이 저장되고 다음 선수로 넘어갑니다. 나중에 마저 해도 됩니다.',
        ratingFor: '{{name}} 평점',
        rated: '10점 만점에 {{rating}}점',
        unrated: '평점 없음',
        clear: '지우기',
        note: '메모',
        noteFor: '{{name}} 메모',
        quoted: '“{{note}}”',
        private: '평점과 메모는 관중에게 보이지 않습니다.',
        didNotPlay: '출전 안 함',
        nobody: {
            title: '평가할 선수가 없습니다',
            message: '이 경기에는 우리 팀 선수가 등록되어 있지 않습니다.',
        },
    },
    summary: {
        title: '경기 요약',
        tabs: {
            box: '박스 스코어',
            plays: '경기 내용',
            ratings: '평점',
        },
        scoringPlays: '득점 장면',
        allPlays: '전체',
        errors: '실책',
        leftOnBase: '잔루',
        atLeast: '+는 최소 투구수입니다. 일부 타자는 투구 없이 결과만 기록했습니다.',
        correctPlays: '플레이 수정',
        scoreOnly: '최종 점수만 입력한 경기라 박스 스코어가 없습니다.',
    },
    card: {
        share: '결과 공유',
    },
    line: {
        hits: '{{atBats}}타수 {{hits}}안타',
        batting: {
            hr: '{{count}}홈런',
            rbi: '{{count}}타점',
            r: '{{count}}득점',
            bb: '{{count}}볼넷',
            hbp: '몸에 맞는 공 {{count}}개',
            sb: '{{count}}도루',
            triple_other: '3루타 {{count}}개',
            double_other: '2루타 {{count}}개',
        },
        pitching: {
            ip: '{{innings}}이닝',
            so: '{{total}}탈삼진',
            r: '{{total}}실점',
        },
    },
    attendance: {
        title: '참석 선수',
        count: '{{total}}명 중 {{present}}명',
        hint: '빈 자리는 이 경기에 한해 벤치 선수가 채웁니다.',
    },
};
