import { RATING_KEYS } from '../../roster';
import { getTranslations, toKeyword, toKeywords } from '../keywords';
import { MAPPABLE_FIELDS, type ColumnMap, type MappableField } from '../rosterTable';

const BOTH_HANDS = 'b/t,bats/throws,bat/throw,b/l,batea/lanza,투타,投打';

// In order of priority: in a table with a "Jersey" column, "No." is a row counter.
const HEADER_KEYWORDS: Record<MappableField, string[]> = {
    number: toKeywords(
        'jersey number,jersey #,jersey no,jersey num,uniform number,uniform #,uniform no,shirt number,shirt #,shirt no,dorsal',
        'número de camiseta,número de uniforme,등번호,배번,백넘버,背番号,背號,球衣號碼,jersey,uniform,camiseta',
        'number,número,#,no,num,nr,nro,n,번호,番号,號碼'
    ),
    name: toKeywords(
        'full name,nombre completo,nombre y apellido,nombre y apellidos,apellidos y nombre,apellidos y nombres,성명,氏名,姓名',
        'first name,given name,forename,first,name,names,nombre,nombres,이름,명,名前,名字,名'
    ),
    lastName: toKeywords('last name,family name,surname,last,apellidos,apellido,primer apellido,apellido paterno,성,姓,苗字,姓氏'),
    positions: toKeywords(
        'primary position,position 1,pos 1,posición principal,주 포지션,メインポジション,主要守位,positions,position,pos,position played',
        'positions played,preferred position,primary,posición,posiciones,포지션,수비 위치,守備位置,ポジション,守位,位置'
    ),
    secondaryPositions: toKeywords(
        'secondary position,position 2,pos 2,other positions,secondary,posición secundaria,부 포지션',
        ...getTranslations((texts) => texts.team.form.secondary)
    ),
    bats: toKeywords('bats,bat,batting hand,batting side,hits from,batea,bateo,타석,타격,打席,打,打撃,打擊,打擊習慣,b', BOTH_HANDS),
    throws: toKeywords('throws,throw,throwing hand,throwing arm,lanza,tira,투구,송구,利き腕,投,投球,投球習慣,t', BOTH_HANDS),
    role: toKeywords('member type,role,team role,type,rol,tipo,cargo,función,구분,역할,区分,役割,役職,身分,身份,角色,職稱'),
};

const PLAYER_QUALIFIER = /(?:del?|dela)?(?:players?|athletes?|participante?s?|childs?|jugador(?:es|a)?|선수|選手|球員)/;
const NO_MATCH = Infinity;

/** A lower rank is a better match: "Player First Name", then "First Name", then "Player". "Parent First Name" is `NO_MATCH`. */
function rankHeader(field: MappableField, header: string): number {
    const keywords = HEADER_KEYWORDS[field];
    const keyword = toKeyword(header.normalize('NFKC').replace(/\(.*/, ''));
    const isQualified = PLAYER_QUALIFIER.test(keyword);
    const unqualifiedKeyword = keyword.replace(PLAYER_QUALIFIER, '');
    if (field === 'name' && isQualified && unqualifiedKeyword === '') return 2 * keywords.length;

    const keywordIndex = keywords.indexOf(unqualifiedKeyword);
    if (keywordIndex < 0) return NO_MATCH;
    return isQualified ? keywordIndex : keywords.length + keywordIndex;
}

function findHeaderIndex(headers: string[], aliases: string[]): number | undefined {
    const keywords = toKeywords(...aliases);
    const index = headers.findIndex((header) => keywords.includes(toKeyword(header)));
    return index < 0 ? undefined : index;
}

/** Maps all six ratings or none, because a lone "Contact" column holds phone numbers. */
function mapExportOnlyColumns(headers: string[]): ColumnMap {
    const columnMap: ColumnMap = {};
    for (const ratingKey of RATING_KEYS) {
        const ratingHeaders = getTranslations((texts) => texts.baseball.ratingShort[ratingKey]);
        columnMap[ratingKey] = findHeaderIndex(headers, ratingHeaders);
        if (columnMap[ratingKey] === undefined) return {};
    }
    const barredHeaders = getTranslations((texts) => texts.team.form.barred);
    return { ...columnMap, barredPositions: findHeaderIndex(headers, barredHeaders) };
}

export function mapColumnsByHeader(headers: string[]): ColumnMap {
    const columnMap = mapExportOnlyColumns(headers);
    for (const field of MAPPABLE_FIELDS) {
        const ranks = headers.map((header) => rankHeader(field, header));
        const bestRank = Math.min(...ranks);
        if (bestRank !== NO_MATCH) columnMap[field] = ranks.indexOf(bestRank);
    }
    return columnMap;
}
