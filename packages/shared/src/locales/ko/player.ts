import type { Translation } from '../../i18n';
import type { player as english } from '../en/player';

export const player: Translation<typeof english> = {
    archived: '보관됨',
    compare: '비교',
    compareWith: '비교할 선수',
    nobody: '비교 안 함',
    noGames: '이 선수가 첫 경기를 마치면 기록, 평점, 출전 이닝이 여기에 표시됩니다.',
    gameRatings: '경기 평점',
    rating: '평점',
    noRatings: '아직 평점이 없습니다. 아래 목록에서 경기를 열어 평점을 매기세요.',
    playingTime: '출전 이닝',
    inningsAt_other: '{{position}} {{count}}이닝',
    gameLog: '경기별 기록',
    fieldedOnly: '수비로 출전',
    didNotPlay: '출전하지 않음',
    showEarlier: '이전 기록 보기',
    rested: '휴식 완료, 등판 가능',
    lastOuting: '최근 등판 {{day}} · {{pitches}}',
};
