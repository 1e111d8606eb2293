import type { Translation } from '../../i18n';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {
    unreadable: {
        title: 'この試合を読み込めません',
        message: 'データはそのまま保管され、ほかの試合は無事です。詳しくは設定をご覧ください。',
    },
    create: '試合を作成',
    empty: {
        title: 'まだ試合がありません',
        message: 'ここで試合を記録すると、シーズン成績が自動で集計されます。',
    },
    state: {
        draft: '開始前',
        inProgress: '試合中',
        suspended: '中断中',
        final: '試合終了',
        finalAfter: '{{innings}}回終了',
        scoreOnly: 'スコアのみ',
    },
    continue: {
        draft: '試合開始',
        inProgress: '記録に戻る',
        suspended: '試合を再開',
        final: '終了を取り消して続ける',
    },
    delete: '試合を削除',
    deleted: '{{opponent}}戦を削除しました',
    setup: {
        title: '試合の設定',
        modes: {
            live: '試合を記録',
            scoreOnly: 'スコアのみ',
        },
        opponent: '対戦相手',
        date: '日時',
        side: '後攻 / 先攻',
        bats: {
            home: '守備から始まります。',
            away: '攻撃から始まります。',
        },
        runs: {
            us: '自チームの得点',
            them: '相手の得点',
        },
        scoreOnlyHint: '記録をつけなかった試合に使います。チームの勝敗には入りますが、個人成績と投球数には入りません。',
        saveResult: '結果を保存',
        auto: '自動',
        moreLineups: 'ほか…',
        everyoneBats: '全員が打つ',
        openPositions: '{{positions}}が空いています。このまま始めて、到着した選手を追加できます。',
        noPlayers: '選手がいないと、得点だけが残り個人成績は残りません。',
        notToday: '今日の日付ではありません。投手の休養日はこの日から数えます。',
    },
    edit: {
        title: '試合を編集',
        rules: 'この試合のルール',
    },
    ratings: {
        title: '選手を評価',
        edit: '評価を編集',
        hint: 'タップすると評価が保存され、次の選手に進みます。続きはあとでもできます。',
        ratingFor: '{{name}}の評価',
        rated: '10点中{{rating}}点',
        unrated: '未評価',
        clear: 'クリア',
        note: 'メモ',
        noteFor: '{{name}}のメモ',
        quoted: '「{{note}}」',
        private: '評価とメモは観戦者には表示されません。',
        didNotPlay: '出場なし',
        nobody: {
            title: '評価する選手がいません',
            message: 'この試合には自チームの選手が登録されていません。',
        },
    },
    summary: {
        title: '試合のまとめ',
        tabs: {
            box: '成績',
            plays: '経過',
            ratings: '評価',
        },
        scoringPlays: '得点経過',
        allPlays: 'すべて',
        errors: '失策',
        leftOnBase: '残塁',
        atLeast: '+は「以上」です。投球を記録せず、結果だけをつけた打者がいます。',
        correctPlays: 'プレーを修正',
        scoreOnly: 'スコアのみ入力した試合のため、個人成績はありません。',
    },
    card: {
        share: '結果を共有',
    },
    line: {
        hits: '{{atBats}}打数{{hits}}安打',
        batting: {
            hr: '{{count}}本塁打',
            rbi: '{{count}}打点',
            r: '{{count}}得点',
            bb: '{{count}}四球',
            hbp: '{{count}}死球',
            sb: '{{count}}盗塁',
            triple_other: '三塁打{{count}}本',
            double_other: '二塁打{{count}}本',
        },
        pitching: {
            ip: '投球回{{innings}}',
            so: '{{total}}奪三振',
            r: '{{total}}失点',
        },
    },
    attendance: {
        title: '出欠',
        count: '{{total}}人中{{present}}人',
        hint: '欠席者の代わりに、この試合だけ控え選手が入ります。',
    },
};
