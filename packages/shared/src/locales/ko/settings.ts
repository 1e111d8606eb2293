import type { Translation } from '../../i18n';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
    title: '설정',
    language: '언어',
    appearance: '화면 모드',
    theme: {
        system: '시스템',
        light: '라이트',
        dark: '다크',
    },
    version: '버전 {{version}}',
    storage: {
        writeFailed: '최근 변경 내용이 저장되지 않았습니다. 앱을 닫지 말고 저장 공간을 확보하세요.',
        unreadable_other: '저장된 항목 {{count}}개를 읽지 못했습니다. 따로 보관해 두었으며 나머지는 그대로입니다.',
        restoreUndone: '지난 복원이 중단되어 아무것도 바뀌지 않았습니다.',
    },
    unreadable: {
        title: '따로 보관된 항목',
        damaged: '손상됨',
        newer: '더 새로운 버전에서 저장되었습니다. 앱을 업데이트하세요.',
        export: '사본 저장',
        kind: {
            settings: '설정',
            team: '팀',
            player: '선수',
            lineup: '라인업',
            game: '경기',
            summary: '경기 요약',
            tactic: '작전',
            event: '일정',
            broadcast: '중계',
        },
    },
};
