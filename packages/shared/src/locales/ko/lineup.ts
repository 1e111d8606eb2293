import type { Translation } from '../../i18n';
import type { lineup as english } from '../en/lineup';

export const lineup: Translation<typeof english> = {
    "formation": {
        "label": "수비 대형",
        "shiftLeft": "좌측 시프트",
        "standard": "기본",
        "shiftRight": "우측 시프트",
        "named": "수비 대형: {{name}}"
    },
    "formationHint": {
        "shiftLeft": "당겨 치는 우타자용. 1·2루 사이가 빕니다.",
        "standard": "대부분의 타자용. 선상과 중앙이 빕니다.",
        "shiftRight": "당겨 치는 좌타자용. 3루 선상이 빕니다."
    },
    "field": {
        "label": "필드",
        "start": "선수를 필드로 끌어다 놓거나 포지션을 누르세요.",
        "coverage": "수비 범위",
        "holder": "{{position}}: {{name}}",
        "vacant": "{{position}}: 선수 선택",
        "openCount_other": "빈자리 {{count}}"
    },
    "marks": {
        "locked": "고정됨",
        "outOfPosition": "본래 포지션 아님",
        "absent": "결석"
    },
    "bench": {
        "empty": "벤치에 선수가 없습니다.",
        "drop": "여기에 놓으면 벤치로 갑니다",
        "list": "벤치: {{names}}"
    },
    "sheet": {
        "candidates": "적합한 순",
        "positions": "포지션에 배치",
        "nobody": "배치할 수 있는 다른 선수가 없습니다.",
        "lock": "고정",
        "unlock": "고정 해제",
        "toBench": "벤치로",
        "markAbsent": "결석 처리",
        "markPresent": "출석 처리",
        "vacant": "비어 있음"
    },
    "fit": {
        "primary": "주 포지션",
        "secondary": "부 포지션",
        "unavailable": "비추천"
    },
    "move": {
        "blocked": "{{name}} 선수는 {{position}}에 고정되어 있습니다.",
        "anyway": "그래도 이동"
    },
    "order": {
        "modes": "타순 방식",
        "nine": "9명",
        "withDH": "지명타자",
        "everyone": "전원",
        "dhForPitcher": "지명타자가 투수 대신 타격",
        "moveUp": "위로",
        "moveDown": "아래로",
        "moveTo": "타순 옮기기",
        "spot": "{{spot}}번",
        "emptyTitle": "아직 타자가 없습니다",
        "emptyMessage": "필드에 배치한 선수가 타순에 들어갑니다.",
        "fill": "라인업 자동 편성",
        "open": "빈 포지션: {{positions}}"
    },
    "reason": {
        "leadoff": "리드오프: 주력 {{spd}}, 선구안 {{eye}}",
        "contact": "진루타: 콘택트 {{con}}",
        "allRound": "고른 기량: 종합 {{overall}}",
        "cleanup": "해결사: 파워 {{pow}}"
    },
    "actions": {
        "auto": "자동",
        "tactics": "전술",
        "saved": "저장됨",
        "startGame": "경기 시작",
        "export": "내보내기",
        "copyText": "텍스트로 복사",
        "clear": "필드 비우기"
    },
    "autoShort": "선수가 부족합니다. 빈 포지션: {{positions}}",
    "saved": {
        "title": "라인업",
        "switch": "라인업 전환: {{name}}",
        "defaultName": "라인업 {{number}}",
        "draft": "초안",
        "batters_other": "타자 {{count}}명",
        "new": "새 라인업",
        "saveTitle": "라인업 저장",
        "renameTitle": "라인업 이름 변경",
        "duplicateTitle": "라인업 복제",
        "upToDate": "저장했습니다. 이후 변경 사항은 자동으로 저장됩니다."
    },
    "export": {
        "title": "라인업 내보내기",
        "copied": "라인업을 복사했습니다.",
        "copyFailed": "라인업을 복사하지 못했습니다. 다시 시도하세요."
    },
    "defense": "수비"
};
