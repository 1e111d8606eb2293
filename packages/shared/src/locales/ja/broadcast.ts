import type { Translation } from '../../i18n';
import type { broadcast as english } from '../en/broadcast';

export const broadcast: Translation<typeof english> = {
    title: 'ライブ配信',
    goLive: '配信する',
    goLiveAgain: '配信を再開',
    stop: '配信を停止',
    intro: {
        title: '家族に試合を届けましょう',
        body: 'コードを読み取るだけで、アプリもアカウントもなしで、すべてのプレーを自分のスマホで見られます。',
    },
    privacy:
        'リンクを知っている人は誰でも見られます。写真・能力・評価・メモはこの端末から出ません。ページは最後のプレーから{{days}}日後に削除されます。',
    signIn: {
        button: 'Google でログイン',
        why: 'ログインすると、ページを変更できるのはあなただけになります。',
        again: '配信を続けるにはログインしてください。プレーはこの端末に保存されており、順番に送信されます。',
        backToApp: 'Rosinbookに戻る',
    },
    names: {
        label: '選手名の表示',
        short: '一部のみ',
        full: 'フルネーム',
        numbers: '背番号のみ',
        example: '観戦ページでの表示：{{example}}',
    },
    youtube: {
        label: 'YouTubeのリンク（任意）',
        added: '観戦ページのYouTubeタブにこの動画が表示されます。',
        notAVideo: 'YouTubeの動画またはライブ配信のリンクではありません。',
        channel: 'チャンネルのリンクです。YouTubeで配信を開き、「共有」のリンクを貼り付けてください。',
    },
    link: {
        qrCode: '試合リンクのQRコード',
        scan: '読み取って試合を見る',
        copy: 'コピー',
        copied: 'リンクをコピーしました',
        notCopied: 'コピーできませんでした。コードの下のリンクを選択してコピーしてください。',
        share: '共有',
    },
    pill: {
        live: '配信中 · {{viewers}}',
        waiting: '未送信 {{plays}}',
        connecting: '接続中',
        signIn: 'ログイン',
        blocked: '送信不可',
        stopped: '停止中',
        ended: '共有済み',
    },
    status: {
        live_other: '配信中・{{count}}人が観戦',
        waiting_other: '{{count}}件のプレーが送信待ち',
        connecting: 'ライブ配信に接続中',
        signIn: '配信を続けるにはログイン',
        blocked: 'プレーが送信されていません',
        stopped: '配信を停止しています',
        ended: '最終スコアを共有しています',
    },
    notes: {
        offline: 'そのまま記録を続けてください。接続が戻ると、すべて順番に送信されます。',
        stopped: '観戦ページには停止した時点までが表示されます。再開してもリンクは変わりません。',
        publishing: 'リンクを作成しています。戻って記録を続けられます。',
    },
    problems: {
        unreachable: 'ライブ配信に接続できませんでした。通信状況を確認して、もう一度お試しください。',
        notSetUp: 'このRosinbookにはライブ配信のサーバーが設定されていません。',
        signedOut: 'ログインを確認できませんでした。もう一度ログインしてください。',
        notOwner:
            'この試合は別のGoogleアカウントで配信されました。そのアカウントでログインするか、新しいリンクを作成してください。',
        overLimit: '試合の長さ、または配信した試合数がサーバーの上限に達しました。記録はそのまま続けられます。',
        invalid: 'サーバーがこの試合を受け付けませんでした。Rosinbookを更新して、もう一度お試しください。',
        noPrompt: 'Googleのログイン画面を開けませんでした。ブラウザでポップアップを許可して、もう一度お試しください。',
    },
    newLink: '新しいリンクを作成',
    delete: {
        action: '配信を削除',
        title: 'この配信を削除しますか？',
        body: 'この端末がオンラインになり次第、リンクは誰も開けなくなります。試合はこの端末に残ります。',
        pending: '削除した配信は、この端末がオンラインになり、配信したアカウントでログインするまで表示されたままです。',
    },
    account: {
        title: 'ライブ配信',
        signedIn: 'Googleでログイン中',
        onlyToShare: '試合をライブ配信するときだけ必要です',
        signOut: 'ログアウト',
        delete: 'アカウントを削除',
        deleteTitle: 'ライブ配信のアカウントを削除しますか？',
        deleteBody: '共有したリンクはすべて開けなくなります。チームと試合はこの端末に残ります。',
        deleted: 'アカウントを削除しました',
    },
    preview: {
        title: '{{team}} 対 {{opponent}}',
        description: 'スコア・試合経過・成績をアプリなしで見られます。',
    },
    cheers_other: '応援 {{count}}件',
};
