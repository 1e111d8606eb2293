import { BATTING_SIDES, parseJerseyNumber, POSITIONS, type Player, type Position } from '../roster';
import { appWords, wordKey, wordKeys } from './words';

const POSITION_WORDS: Record<Position, string> = {
    P: '1,pitch,rhp,lhp,sp,rp,pícher,lanzadora,投,ピッチャー',
    C: '2,catch,cácher,receptora,捕,キャッチャー',
    '1B': '3,1st,first,1st base,first baseman,primera,1ra base,inicialista,1루,一,一塁,一壘,ファースト',
    '2B': '4,2nd,second,2nd base,second baseman,segunda,2da base,2루,二,二塁,二壘,セカンド',
    '3B': '5,3rd,third,3rd base,third baseman,tercera,3ra base,antesalista,3루,三,三塁,三壘,サード',
    SS: '6,short,parador en corto,torpedero,유격,遊,遊撃,游擊,遊擊手,ショート',
    LF: '7,left fielder,jardín izquierdo,좌익,左,左翼,左外野,レフト',
    CF: '8,center fielder,centre field,jardín central,중견,中,中堅,中外野,センター',
    RF: '9,right fielder,jardín derecho,우익,右,右翼,右外野,ライト',
    DH: 'bd,designado,지타,指',
};

const group = (positions: Position[], ...words: string[]): [string, Position[]][] =>
    wordKeys(...words).map((key) => [key, positions]);

const POSITIONS_BY_WORD = new Map([
    ...POSITIONS.flatMap((position) =>
        group([position], position, POSITION_WORDS[position], ...appWords(({ baseball }) => baseball.position[position]))
    ),
    ...group(['LF', 'CF', 'RF'], 'of,outfield,outfielder,jardinero,jardinera,외야,외야수,外野,外野手'),
    ...group(['2B', 'SS', '3B', '1B'], 'if,inf,infield,infielder,cuadro,내야,내야수,内野,内野手,內野,內野手'),
]);

export const positionsNamed = (word: string): Position[] | undefined => POSITIONS_BY_WORD.get(wordKey(word));

/** "SS/2B", "lanzador, rf" or "P 1B". `unknown` holds what is no position. */
export function readPositions(cell: string): { positions: Position[]; unknown: string[] } {
    const parts = cell
        .normalize('NFKC')
        .split(/[/,;|+&、・·]| (?:and|or|y|o) /i)
        .filter(wordKey);
    const words = parts.flatMap((part) => {
        const pieces = part.split(/[\s-]/).filter(wordKey);
        return !positionsNamed(part) && pieces.every(positionsNamed) ? pieces : part.trim();
    });
    return {
        positions: [...new Set(words.flatMap((word) => positionsNamed(word) ?? []))],
        unknown: words.filter((word) => !positionsNamed(word)),
    };
}

export function isPositionList(text: string): boolean {
    const { positions, unknown } = readPositions(text);
    return positions.length > 0 && unknown.length === 0 && /\p{L}/u.test(text);
}

type Hand = Player['bats'];

const HAND_WORDS: Record<Hand, string[]> = {
    L: wordKeys(
        'l,lh,left,lefty,left-handed,z,zurdo,zurda,i,izq,izquierda,izquierdo,좌,좌타,좌투,좌완,왼손,왼쪽,左,左打,左打ち,左投,左投げ,左手'
    ),
    R: wordKeys(
        'r,rh,right,righty,right-handed,d,der,derecho,derecha,diestro,diestra,우,우타,우투,우완,오른손,오른쪽,右,右打,右打ち,右投,右投げ,右手'
    ),
    S: wordKeys(
        's,b,switch,switch hitter,both,a,ambos,ambas,ambidiestro,ambidiestra,양,양타,양손,양쪽,스위치,両,両方,両打,両打ち,スイッチ,左右,左右開弓,左右皆可,兩打'
    ),
};

export const readHand = (cell: string): Hand | undefined => BATTING_SIDES.find((hand) => HAND_WORDS[hand].includes(wordKey(cell)));

/** One cell for both: "L/R" names the bat first, and 右投左打 or 우투좌타 the arm. */
export function splitHands(cell: string): [bats: string, throws: string] {
    const [bats = '', throws = ''] = cell.normalize('NFKC').split(cell.length === 2 ? '' : /[\s/,-]+/);
    return [/左右開弓|.[打타]/.exec(cell)?.[0] ?? bats, /.[投투]/.exec(cell)?.[0] ?? throws];
}

/** Also as spreadsheets and people dress a number up: "7.0", ="07", "No. 7", "7번". */
export function readNumber(cell: string): number | undefined {
    return parseJerseyNumber(cell.normalize('NFKC').replace(/^(?:="|'|n\.?[o°]\.?)|(?:"|[.,]0{0,2}|[번番號])$/gi, ''));
}
