import type { Translation } from '../../i18n';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
    title: '設定',
    language: '言語',
    appearance: '外観',
    theme: {
        system: 'システム',
        light: 'ライト',
        dark: 'ダーク',
    },
    version: 'バージョン {{version}}',
    storage: {
        writeFailed: '最近の変更を保存できていません。アプリを閉じずに空き容量を確保してください。',
        unreadable_other: '保存データ{{count}}件を読み込めませんでした。そのまま保管してあり、ほかのデータは無事です。',
        restoreUndone: '前回の復元は中断されたため、何も変更されていません。',
    },
    unreadable: {
        title: '保管中のデータ',
        damaged: '破損しています',
        newer: '新しいバージョンで保存されています。アプリを更新してください。',
        export: 'コピーを保存',
        kind: {
            settings: '設定',
            team: 'チーム',
            player: '選手',
            lineup: 'オーダー',
            game: '試合',
            summary: '試合のまとめ',
            tactic: '作戦',
            event: '予定',
            broadcast: '配信',
        },
    },
};
