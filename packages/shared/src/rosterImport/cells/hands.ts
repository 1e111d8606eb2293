import { BATTING_SIDES, type Player } from '../../roster';
import { toKeyword, toKeywords } from '../keywords';

type Hand = Player['bats'];

const HAND_KEYWORDS: Record<Hand, string[]> = {
    L: toKeywords(
        'l,lh,left,lefty,left-handed,z,zurdo,zurda,i,izq,izquierda,izquierdo',
        '좌,좌타,좌투,좌완,왼손,왼쪽,左,左打,左打ち,左投,左投げ,左手'
    ),
    R: toKeywords(
        'r,rh,right,righty,right-handed,d,der,derecho,derecha,diestro,diestra',
        '우,우타,우투,우완,오른손,오른쪽,右,右打,右打ち,右投,右投げ,右手'
    ),
    S: toKeywords(
        's,b,switch,switch hitter,both,a,ambos,ambas,ambidiestro,ambidiestra',
        '양,양타,양손,양쪽,스위치,両,両方,両打,両打ち,スイッチ,左右,左右開弓,左右皆可,兩打'
    ),
};
const CJK_BATTING_HAND = /左右開弓|.[打타]/;
const CJK_THROWING_HAND = /.[投투]/;

export function parseHand(cell: string): Hand | undefined {
    return BATTING_SIDES.find((hand) => HAND_KEYWORDS[hand].includes(toKeyword(cell)));
}

/** Splits a `cell` that holds both hands. "L/R" and "LR" start with the batting hand; 右投左打 and 우투좌타 label each hand. */
export function splitHands(cell: string): { bats: string; throws: string } {
    const separator = cell.length === 2 ? '' : /[\s/,-]+/;
    const [firstToken = '', secondToken = ''] = cell.normalize('NFKC').split(separator);
    return {
        bats: CJK_BATTING_HAND.exec(cell)?.[0] ?? firstToken,
        throws: CJK_THROWING_HAND.exec(cell)?.[0] ?? secondToken,
    };
}
