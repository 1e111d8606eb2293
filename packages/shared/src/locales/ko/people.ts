import type { Translation } from '../../i18n';
import type { people as english } from '../en/people';

export const people: Translation<typeof english> = {
    title: '선수 교체',
    pitcher: {
        us: '우리 투수 교체',
        them: '상대 투수 교체',
        bringIn: '등판할 선수',
        newPitcher: '새 투수',
    },
    pitchCounts: {
        title: '투구수 수정',
        correct: '수정',
        correctFor: '{{name}} 투구수 수정',
    },
    spot: {
        pinchHit: '{{name}} 대신 대타',
        replace: '{{name}} 교체',
        newBatter: '새 대타',
        reentry: '재출전',
        nobody: '교체할 선수가 없습니다. 모두 타순에 있거나 주자로 나가 있습니다.',
        otherBatter: '다른 타자의 차례',
        otherBatterHint: '선택한 타자부터 타순이 이어집니다.',
    },
    runner: {
        title: '{{name}} 대신 대주자',
        kind: '주자 교체 방식',
        pinch: {
            title: '대주자',
            detail: '{{name}} 선수와 교체되어 경기에 들어갑니다.',
        },
        courtesy: {
            title: '임시 대주자',
            detail: '임시 대주자는 주루만 하며, {{name}} 선수는 경기에 남습니다.',
        },
        newRunner: '새 주자',
        lastOut: '마지막으로 아웃된 타자',
    },
    defense: {
        title: '포지션과 수비 대형',
        open: '빈자리: {{positions}}',
    },
    order: {
        title: '우리 타순',
        detail: '교체, 재출전, 순서 변경',
        hint: '교체할 선수를 누르세요.',
        left: '경기에서 빠짐',
        reorder: '순서 변경',
        earlier: '{{name}} 위로',
        later: '{{name}} 아래로',
    },
    arrival: {
        title: '늦게 온 선수',
        place: '들어갈 자리',
        order: '마지막 타순',
        bench: '벤치 대기',
        returns: '원래 타순으로 복귀',
        newcomer: '명단에 없는 선수',
        joinsRoster: '오늘 기록이 남도록 명단에도 추가됩니다.',
    },
    leave: {
        title: '먼저 가는 선수',
        named: '{{name}} 경기에서 빠짐',
        question: '그 타순이 돌아오면 어떻게 할까요?',
        skip: '아웃 없이 건너뛰기',
        out: '매번 아웃 처리',
        giveTo: '또는 대신 들어갈 선수',
    },
    opponent: {
        title: '상대 타순',
        batters: '타자 수',
        batterCount_other: '타자 {{count}}명',
        optional: '등번호와 이름은 비워 둬도 됩니다.',
        identify: '{{name}} 등번호와 이름',
        remove: '{{slot}}번 타자 삭제',
        append: '{{slot}}번 타자 추가',
        appendDetail: '상대 타순이 더 길고, 이 타자의 차례입니다.',
    },
};
