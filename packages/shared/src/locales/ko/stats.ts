import type { Translation } from '../../i18n';
import type { stats as english } from '../en/stats';

export const stats: Translation<typeof english> = {
    glossary: '기록 용어 설명',
    batting: {
        avg: '타율: 안타 ÷ 타수',
        hr: '홈런 수',
        rbi: '타격으로 불러들인 점수',
        ops: '출루율 + 장타율',
        g: '출전한 경기 수',
        pa: '타석을 마친 횟수',
        ab: '볼넷, 몸에 맞는 공, 희생타, 타격 방해를 뺀 타석',
        r: '홈을 밟은 횟수',
        h: '안타 수',
        double: '2루타 수',
        triple: '3루타 수',
        bb: '볼넷으로 출루한 횟수',
        so: '삼진을 당한 횟수',
        sb: '도루에 성공한 횟수',
        obp: '(안타 + 볼넷 + 몸에 맞는 공) ÷ (타수 + 볼넷 + 몸에 맞는 공 + 희생플라이)',
        slg: '총 루타 ÷ 타수',
        hbp: '몸에 맞는 공',
        sf: '희생플라이',
    },
    pitching: {
        era: '평균자책점: 9이닝당 자책점',
        so: '삼진을 잡은 횟수',
        whip: '이닝당 허용한 볼넷과 안타',
        ip: '투구 이닝: 5.2는 5이닝과 아웃 2개',
        g: '등판한 경기 수',
        h: '허용한 안타 수',
        r: '내준 점수',
        er: '투수가 책임지는 실점',
        bb: '허용한 볼넷 수',
        pitches: '던진 공의 수',
    },
};
