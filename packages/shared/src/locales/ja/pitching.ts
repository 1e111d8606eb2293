import type { Translation } from '../../i18n';
import type { pitching as english } from '../en/pitching';

export const pitching: Translation<typeof english> = {
    count: {
        exact_other: '{{count}}球',
        atLeast_other: '{{count}}球以上',
    },
    inGame: {
        exact: '{{pitches}} / {{limit}}球',
        atLeast: '{{pitches}}球以上 / {{limit}}球',
    },
    inDay: {
        exact: '本日 {{pitches}} / {{limit}}球',
        atLeast: '本日 {{pitches}}球以上 / {{limit}}球',
    },
    card: {
        rest_other: '休養{{count}}日',
        noRest: '休養不要',
        left_other: '残り{{count}}球 · {{rest}}',
        dailyMaximum: '上限到達 · {{rest}}',
        over: '上限超過 · {{rest}}',
        resting: '本日は休養日',
        thirdDay: '3日連続の登板',
        caught: '捕手イニング超過',
        unsure: '投球数の確認が必要',
        restAtLeast: '休養{{count}}日以上',
    },
    marks: {
        resting: '休養中 · {{day}}から登板可',
        thirdDay: '2日連続登板 · {{day}}から登板可',
        caught: '捕手で{{innings}}イニング以上：本日は登板不可',
        pitched: '{{pitches}}球以上投球：本日は捕手不可',
        dailyMaximum: '1日の上限に到達',
    },
    errors: {
        limit: '1〜200の数字を入力してください。',
        total: '0〜999の数字を入力してください。',
    },
    fields: {
        limit: '投球数の上限',
        total: 'この試合の投球数',
    },
    limits: {
        title: '投球数と休養',
        ageGroup: '年齢区分',
        ages: '{{ages}}歳',
        off: 'オフ',
        hint: '投手ごとの上限と休養日を表示します。警告のみで、操作は制限しません。',
        checkLeague: '規定はリーグによって異なります。所属リーグの規定を確認し、違う数字はタップして変更してください。',
        figures: '1日の投球数',
        dailyMaximum: '1日の上限',
        upTo: '{{pitches}}球まで',
        reset: '{{ages}}歳の標準値に戻す',
        replaced: '変更していた数字を置き換えました',
        from: '{{pitches}}球以上',
    },
    noThirdDay: {
        title: '3日連続の登板なし',
        detail: '2日続けて投げたら、球数に関係なく1日休みます。',
    },
    finishBatter: {
        title: '対戦中の打者まで投球可',
        detail: 'リトルリーグと同じく、最後の打者への初球で休養日を決めます。',
    },
    protectCatchers: {
        title: '捕手の保護',
        detail: '{{pitches}}球以上投げた日は捕手を、{{innings}}イニング以上捕手をした日は投手を務められません。',
    },
    after: {
        title: '試合後の休養',
        backOn: '{{day}}から登板可',
        notBefore: '登板は早くても{{day}}から',
    },
};
