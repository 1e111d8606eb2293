import type { Translation } from '../../i18n';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
    unreadable: {
        title: '無法讀取這場比賽',
        message: '資料已原樣保留，其他比賽不受影響。詳情請見設定。',
    },
    create: '建立比賽',
    empty: {
        title: '還沒有比賽',
        message: '在這裡記錄比賽，球季數據就會自動統計。',
    },
    state: {
        draft: '尚未開始',
        inProgress: '進行中',
        suspended: '保留比賽',
        final: '比賽結束',
        finalAfter: '{{innings}} 局結束',
        scoreOnly: '僅比分',
    },
    continue: {
        draft: '開始比賽',
        inProgress: '回到記錄',
        suspended: '繼續比賽',
        final: '重新開啟比賽',
    },
    delete: '刪除比賽',
    deleted: '已刪除對 {{opponent}} 的比賽',
    setup: {
        title: '比賽設定',
        modes: {
            live: '即時記錄',
            scoreOnly: '只填比分',
        },
        opponent: '對手',
        date: '日期',
        side: '主隊或客隊',
        bats: {
            home: '我方先守備。',
            away: '我方先進攻。',
        },
        runs: {
            us: '我方得分',
            them: '對方得分',
        },
        scoreOnlyHint: '適用於沒有人記錄的比賽。會計入球隊戰績，但不計個人數據與投球數。',
        saveResult: '儲存結果',
        auto: '自動',
        moreLineups: '更多…',
        everyoneBats: '全員打擊',
        openPositions: '{{positions}} 還沒有人。可以先開賽，球員到場後再加入。',
        noPlayers: '沒有球員時只會記錄比分，不會有個人數據。',
        notToday: '這不是今天。投手的休息天數會從這一天起算。',
    },
    edit: {
        title: '編輯比賽',
        rules: '本場比賽的規則',
    },
    ratings: {
        title: '為球員評分',
        edit: '編輯評分',
        hint: '每點一下就會儲存評分並換下一位，也可以之後再完成。',
        ratingFor: '{{name}} 的評分',
        rated: '{{rating}} 分（滿分 10 分）',
        unrated: '尚未評分',
        clear: '清除',
        note: '備註',
        noteFor: '{{name}} 的備註',
        quoted: '「{{note}}」',
        private: '觀眾不會看到評分與備註。',
        didNotPlay: '未上場',
        nobody: {
            title: '沒有可評分的球員',
            message: '這場比賽沒有登錄我方球員。',
        },
    },
    summary: {
        title: '比賽摘要',
        tabs: {
            box: '攻守數據',
            plays: '賽況',
            ratings: '評分',
        },
        scoringPlays: '得分過程',
        allPlays: '全部',
        errors: '失誤',
        leftOnBase: '殘壘',
        atLeast: '+ 表示至少：部分打者只記了結果，沒有逐球記錄。',
        correctPlays: '修正紀錄',
        scoreOnly: '這場只填了最終比分，因此沒有攻守數據。',
    },
    card: {
        share: '分享結果',
    },
    line: {
        hits: '{{atBats}} 打數 {{hits}} 安打',
        batting: {
            hr: '{{count}} 全壘打',
            rbi: '{{count}} 打點',
            r: '{{count}} 得分',
            bb: '{{count}} 保送',
            hbp: '{{count}} 觸身球',
            sb: '{{count}} 盜壘',
            triple_other: '{{count}} 支三安',
            double_other: '{{count}} 支二安',
        },
        pitching: {
            ip: '投 {{innings}} 局',
            so: '{{total}} 三振',
            r: '失 {{total}} 分',
        },
    },
    attendance: {
        title: '出席球員',
        count: '{{total}} 人中有 {{present}} 人',
        hint: '空缺由板凳球員遞補，僅限本場。',
    },
};
