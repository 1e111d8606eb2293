import type { Translation } from '../../i18n';
import type { broadcast as english } from '../en/broadcast';

export const broadcast: Translation<typeof english> = {
    title: '실시간 공유',
    goLive: '중계 시작',
    goLiveAgain: '중계 다시 시작',
    stop: '중계 멈추기',
    intro: {
        title: '가족과 함께 보세요',
        body: '코드만 스캔하면 앱이나 계정 없이 각자의 휴대폰에서 모든 플레이를 볼 수 있어요.',
    },
    privacy:
        '링크가 있으면 누구나 볼 수 있어요. 사진, 능력치, 메모는 이 휴대폰에만 남아요. 페이지는 마지막 플레이 {{days}}일 뒤에 삭제돼요.',
    signIn: {
        button: 'Google 계정으로 로그인',
        why: '로그인하면 이 경기 페이지를 나만 바꿀 수 있어요.',
        again: '계속 공유하려면 로그인하세요. 플레이는 이 휴대폰에 저장되어 있고 순서대로 전송돼요.',
        backToApp: 'Rosinbook으로 돌아가기',
    },
    names: {
        label: '선수 이름',
        short: '일부만',
        full: '전체',
        numbers: '등번호만',
        example: '관중에게 보이는 이름: “{{example}}”',
    },
    youtube: {
        label: 'YouTube 링크(선택)',
        added: '관중은 YouTube 탭에서 이 영상을 볼 수 있어요.',
        notAVideo: 'YouTube 영상이나 라이브 링크가 아니에요.',
        channel: '채널 링크예요. YouTube에서 라이브를 열고 공유를 눌러 나온 링크를 붙여 넣으세요.',
    },
    link: {
        qrCode: '경기 링크 QR 코드',
        scan: '스캔하고 경기를 보세요',
        copy: '링크 복사',
        copied: '링크를 복사했어요',
        notCopied: '링크를 복사하지 못했어요. 코드 아래의 링크를 선택해 복사하세요.',
        share: '링크 공유',
    },
    pill: {
        live: 'LIVE · {{viewers}}',
        waiting: '{{plays}}건 대기',
        connecting: '연결 중',
        signIn: '로그인',
        blocked: '전송 안 됨',
        stopped: '멈춤',
        ended: '공유됨',
    },
    status: {
        live_other: '중계 중, {{count}}명 시청',
        waiting_other: '플레이 {{count}}건 전송 대기 중',
        connecting: '실시간 공유에 연결 중',
        signIn: '계속 공유하려면 로그인하세요',
        blocked: '플레이가 전송되지 않고 있어요',
        stopped: '중계가 멈췄어요',
        ended: '최종 결과를 공유했어요',
    },
    notes: {
        offline: '계속 기록하세요. 다시 연결되면 모든 플레이가 순서대로 전송돼요.',
        stopped: '관중에게는 멈춘 시점까지의 경기가 보여요. 다시 시작해도 링크는 그대로예요.',
    },
    problems: {
        unreachable: '실시간 공유에 연결하지 못했어요. 연결을 확인하고 다시 시도하세요.',
        notSetUp: '이 Rosinbook에는 실시간 공유 서버가 설정되어 있지 않아요.',
        signedOut: '로그인이 확인되지 않았어요. 다시 로그인하세요.',
        notOwner: '이 경기는 다른 Google 계정으로 공유됐어요. 그 계정으로 로그인하거나 새 링크를 만드세요.',
        overLimit: '경기 길이 또는 공유한 경기 수가 서버 한도에 도달했어요. 기록은 평소처럼 계속할 수 있어요.',
        invalid: '서버가 이 경기를 받지 않았어요. Rosinbook을 업데이트하고 다시 시도하세요.',
    },
    newLink: '새 링크 만들기',
    delete: {
        action: '중계 삭제',
        title: '이 중계를 삭제할까요?',
        body: '링크가 더 이상 열리지 않아요. 경기는 이 휴대폰에 남아요.',
        pending: '이 휴대폰이 온라인이고 로그인되어 있으면 이전 페이지가 바로 삭제돼요.',
    },
    account: {
        title: '실시간 공유',
        signedIn: 'Google 계정으로 로그인됨',
        onlyToShare: '경기를 실시간으로 공유할 때만 필요해요',
        signOut: '로그아웃',
        delete: '계정 삭제',
        deleteTitle: '실시간 공유 계정을 삭제할까요?',
        deleteBody: '공유한 모든 링크가 더 이상 열리지 않아요. 팀과 경기는 이 휴대폰에 남아요.',
        deleted: '계정을 삭제했어요',
    },
    preview: {
        title: '{{team}} vs {{opponent}}',
        description: '점수, 플레이, 기록을 앱 없이 확인하세요.',
    },
};
