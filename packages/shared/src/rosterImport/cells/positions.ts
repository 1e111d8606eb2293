import { POSITIONS, type Position } from '../../roster';
import { getTranslations, toKeyword, toKeywords } from '../keywords';

const POSITION_ALIASES: Record<Position, string> = {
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
const OUTFIELD_ALIASES = 'of,outfield,outfielder,jardinero,jardinera,외야,외야수,外野,外野手';
const INFIELD_ALIASES = 'if,inf,infield,infielder,cuadro,내야,내야수,内野,内野手,內野,內野手';
const LIST_SEPARATOR = /[/,;|+&、・·]| (?:and|or|y|o) /i;

function createAliasEntries(positions: Position[], aliases: string[]): [keyword: string, positions: Position[]][] {
    return toKeywords(...aliases).map((keyword) => [keyword, positions]);
}

const POSITIONS_BY_KEYWORD = new Map([
    ...POSITIONS.flatMap((position) => {
        const translations = getTranslations((texts) => texts.baseball.position[position]);
        return createAliasEntries([position], [position, POSITION_ALIASES[position], ...translations]);
    }),
    ...createAliasEntries(['LF', 'CF', 'RF'], [OUTFIELD_ALIASES]),
    ...createAliasEntries(['2B', 'SS', '3B', '1B'], [INFIELD_ALIASES]),
]);

const lookUpPositions = (token: string): Position[] => POSITIONS_BY_KEYWORD.get(toKeyword(token)) ?? [];
const isPosition = (token: string): boolean => lookUpPositions(token).length > 0;
const hasContent = (token: string): boolean => toKeyword(token) !== '';

/** Splits "P 1B" into two tokens, and keeps "first base" as one. */
function tokenizeListItem(item: string): string[] {
    const words = item.split(/[\s-]/).filter(hasContent);
    return !isPosition(item) && words.every(isPosition) ? words : [item.trim()];
}

/** Parses a `cell` such as "SS/2B", "lanzador, rf" or "P 1B". */
export function parsePositions(cell: string): { positions: Position[]; unrecognizedTokens: string[] } {
    const tokens = cell.normalize('NFKC').split(LIST_SEPARATOR).filter(hasContent).flatMap(tokenizeListItem);
    return {
        positions: [...new Set(tokens.flatMap(lookUpPositions))],
        unrecognizedTokens: tokens.filter((token) => !isPosition(token)),
    };
}

/** False for digits alone, which could also be a jersey number. */
export function isPositionList(text: string): boolean {
    const { positions, unrecognizedTokens } = parsePositions(text);
    return positions.length > 0 && unrecognizedTokens.length === 0 && /\p{L}/u.test(text);
}
