import type { Translation } from '../../i18n';
import type { tactics as english } from '../en/tactics';

export const tactics: Translation<typeof english> = {
    title: '작전판',
    board_other: '표시 {{count}}개가 있는 필드',
    infield: '내야',
    fielders: '수비수',
    tool: '도구',
    tools: {
        arrow: '화살표',
        line: '직선',
        curve: '곡선',
        dashed: '점선',
        cone: '콘',
        ball: '공',
        eraser: '지우개',
    },
    ink: '색상',
    inks: {
        yellow: '노랑',
        white: '흰색',
        red: '빨강',
        blue: '파랑',
        black: '검정',
    },
    hints: {
        line: '끌어서 그리거나 시작점과 끝점을 차례로 누르세요.',
        curve: '경로를 그리거나 시작점, 꺾는 곳, 끝점을 누르세요.',
        marker: '눌러서 놓으세요. 콘과 공은 끌거나 눌러서 옮깁니다.',
        eraser: '지울 것을 누르거나 문지르세요.',
    },
    nextTap: {
        end: '끝점을 누르세요',
        bend: '꺾는 곳을 누르세요',
        place: '옮길 곳을 누르세요',
    },
    full: '작전 하나에 표시는 {{limit}}개까지입니다. 일부를 지운 뒤 그리세요.',
    clear: '모두 지우기',
    revert: '저장한 상태로 되돌리기',
    saved: '저장됨',
    unsaved: '저장 안 됨',
    untitled: '이름 없는 작전',
    plays: '작전 목록',
    yourPlays: '내 작전',
    examples: '예시',
    newPlay: '새 작전',
    switchPlay: '{{name}}, 작전 바꾸기',
    saveTitle: '작전 저장',
    renameTitle: '작전 이름 바꾸기',
    duplicateTitle: '작전 복제',
    share: '작전 공유',
    starters: {
        bunt: {
            name: '번트 수비',
            detail: '주자 1루. 1루수와 3루수가 전진하고 2루수가 1루를 커버합니다.',
        },
        relay: {
            name: '중계 플레이',
            detail: '좌중간 타구. 유격수가 홈으로 중계합니다.',
        },
        firstAndThird: {
            name: '1·3루 수비',
            detail: '도루 때 3루 주자가 뛰면 2루수가 송구를 끊습니다.',
        },
    },
};
