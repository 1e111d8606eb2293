import type { Translation } from '../../i18n';
import type { player as english } from '../en/player';

export const player: Translation<typeof english> = {
    archived: 'アーカイブ済み',
    compare: '比較',
    compareWith: '比較する選手',
    nobody: '比較しない',
    noGames: 'この選手が最初の試合を終えると、成績・評価・守備イニングがここに表示されます。',
    gameRatings: '試合ごとの評価',
    rating: '評価',
    noRatings: 'まだ評価がありません。下の一覧から試合を開いて評価しましょう。',
    playingTime: '守備イニング',
    inningsAt_other: '{{position}} {{count}}イニング',
    gameLog: '試合別成績',
    fieldedOnly: '守備のみ出場',
    didNotPlay: '出場なし',
    showEarlier: 'さらに表示',
    rested: '休養十分・登板可',
    lastOuting: '前回登板 {{day}} · {{pitches}}',
};
