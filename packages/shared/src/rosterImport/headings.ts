import { RATING_KEYS, type RatingKey } from '../roster';
import { appWords, wordKey, wordKeys } from './words';

/** The columns that a coach can choose. */
export const SHEET_FIELDS = ['number', 'name', 'lastName', 'positions', 'morePositions', 'bats', 'throws', 'role'] as const;

export type SheetField = (typeof SHEET_FIELDS)[number];
/** Column indexes. Only a roster that Rosinbook exported has ratings and barred positions. */
export type Columns = Partial<Record<SheetField | RatingKey | 'barred', number>>;

const BOTH_HANDS = 'b/t,bats/throws,bat/throw,b/l,batea/lanza,투타,投打';

// Likeliest first: beside "Jersey", a column called "No." only counts the rows.
const HEADINGS: Record<SheetField, string[]> = {
    number: wordKeys(
        'jersey number,jersey #,jersey no,jersey num,uniform number,uniform #,uniform no,shirt number,shirt #,shirt no,dorsal',
        'número de camiseta,número de uniforme,등번호,배번,백넘버,背番号,背號,球衣號碼,jersey,uniform,camiseta',
        'number,número,#,no,num,nr,nro,n,번호,番号,號碼'
    ),
    name: wordKeys(
        'full name,nombre completo,nombre y apellido,nombre y apellidos,apellidos y nombre,apellidos y nombres,성명,氏名,姓名',
        'first name,given name,forename,first,name,names,nombre,nombres,이름,명,名前,名字,名'
    ),
    lastName: wordKeys('last name,family name,surname,last,apellidos,apellido,primer apellido,apellido paterno,성,姓,苗字,姓氏'),
    positions: wordKeys(
        'primary position,position 1,pos 1,posición principal,주 포지션,メインポジション,主要守位,positions,position,pos,position played',
        'positions played,preferred position,primary,posición,posiciones,포지션,수비 위치,守備位置,ポジション,守位,位置'
    ),
    morePositions: wordKeys(
        'secondary position,position 2,pos 2,other positions,secondary,posición secundaria,부 포지션',
        ...appWords(({ team }) => team.form.secondary)
    ),
    bats: wordKeys('bats,bat,batting hand,batting side,hits from,batea,bateo,타석,타격,打席,打,打撃,打擊,打擊習慣,b', BOTH_HANDS),
    throws: wordKeys('throws,throw,throwing hand,throwing arm,lanza,tira,투구,송구,利き腕,投,投球,投球習慣,t', BOTH_HANDS),
    role: wordKeys('member type,role,team role,type,rol,tipo,cargo,función,구분,역할,区分,役割,役職,身分,身份,角色,職稱'),
};

const PLAYER_WORD = /(?:del?|dela)?(?:players?|athletes?|participante?s?|childs?|jugador(?:es|a)?|선수|選手|球員)/;

/** Lower is better. "Player First Name" beats "First Name", and "Parent First Name" is no match at all. */
function rankOf(field: SheetField, heading: string): number {
    const key = wordKey(heading.normalize('NFKC').split('(')[0] ?? '');
    const bare = key.replace(PLAYER_WORD, '');
    const known = HEADINGS[field];
    if (key && !bare) return field === 'name' ? 2 * known.length : Infinity;
    const index = known.indexOf(bare);
    if (index < 0) return Infinity;
    return bare === key ? known.length + index : index;
}

/** All six ratings or none: alone, "Contact" is a parent's phone number. */
function exportedColumns(headings: string[]): Columns {
    const find = (words: string[]): number => headings.findIndex((heading) => wordKeys(...words).includes(wordKey(heading)));
    const ratings = RATING_KEYS.map((key) => [key, find(appWords(({ baseball }) => baseball.ratingShort[key]))] as const);
    if (ratings.some(([, index]) => index < 0)) return {};
    return { ...Object.fromEntries(ratings), barred: find(appWords(({ team }) => team.form.barred)) };
}

export function columnsByHeading(headings: string[]): Columns {
    const columns = exportedColumns(headings);
    for (const field of SHEET_FIELDS) {
        const ranks = headings.map((heading) => rankOf(field, heading));
        const best = Math.min(...ranks);
        if (best < Infinity) columns[field] = ranks.indexOf(best);
    }
    return columns;
}

export const hasNameColumn = ({ name, lastName }: Columns): boolean => name !== undefined || lastName !== undefined;
