import { MAX_NAME_LENGTH } from '../schema';
import { isNameLike } from './cells/names';
import { toKeyword, toKeywords } from './keywords';
import { parsePlayerRow, type PlayerFields, type PlayerRow } from './parsePlayerRow';
import { getCell, type ColumnMap, type RosterTable } from './rosterTable';

type SkipReason = 'header' | 'staff' | 'totals' | 'noName' | 'nameTooLong' | 'duplicate';

interface ExtractedPlayers {
    playerRows: PlayerRow[];
    skippedRows: { text: string; reason: SkipReason }[];
}

const MAX_SKIPPED_TEXT_LENGTH = 120;
const PLAYER_ROLE_KEYWORDS = toKeywords('p,athlete,participant,j,선수,選手,球員');
const PLAYER_ROLE_PATTERN = /player|jugador|captain|capit[aá]n|주장|主将|キャプテン|隊長/i;
const STAFF_PATTERN =
    /\b(?:coach(?:es)?|manager|staff|parent|guardian|volunteer|scorekeeper|entrenadora?|delegad[oa])\b|감독|코치|학부모|監督|コーチ|保護者|教練|領隊|家長/i;
const TITLE_PATTERN = /\b(?:roster|line-?up|team|plantilla|alineaci[oó]n|equipo)\b|명단|라인업|名簿|メンバー|名單/i;
const STAFF_SECTION_KEYWORDS = toKeywords('coaches,staff,coaching staff,entrenadores,cuerpo técnico,코치진,スタッフ,指導者,教練團');
const PLAYER_SECTION_KEYWORDS = toKeywords('players,jugadores,jugadoras,선수,選手,球員');
const TOTALS_PATTERN = /^(?:(?:(?:team |grand |sub)?total(?:s|es)?|average|glossary)\b|sum$|합계|총계|合計|総計|總計)/i;

const formatRow = (row: string[]): string => row.filter(Boolean).join(' · ').slice(0, MAX_SKIPPED_TEXT_LENGTH);
const isPlayerRole = (role: string): boolean => PLAYER_ROLE_KEYWORDS.includes(toKeyword(role)) || PLAYER_ROLE_PATTERN.test(role);

function isTotalsRow(row: string[], name: string): boolean {
    const firstValue = row.find(Boolean) ?? '';
    return [firstValue, name].some((text) => TOTALS_PATTERN.test(text.normalize('NFKC')));
}

function isSamePlayer(left: PlayerFields, right: PlayerFields): boolean {
    return left.number === right.number && left.name.toLowerCase() === right.name.toLowerCase();
}

/** If `hasPlayerRoles` is true, the table labels its players, so any other role is staff. */
function isStaffRow(row: string[], fields: PlayerFields, columnMap: ColumnMap, hasPlayerRoles: boolean): boolean {
    const role = getCell(row, columnMap.role);
    if (isPlayerRole(role)) return false;
    const hasStaffRole = STAFF_PATTERN.test(role) || (hasPlayerRoles && role !== '');
    const hasStaffPosition = fields.positions.length === 0 && STAFF_PATTERN.test(getCell(row, columnMap.positions));
    const hasStaffTitle = fields.number === undefined && STAFF_PATTERN.test(fields.name);
    return hasStaffRole || hasStaffPosition || hasStaffTitle;
}

export function extractPlayers({ titleRows, headers, rows, columnMap }: RosterTable): ExtractedPlayers {
    const playerRows: PlayerRow[] = [];
    const skippedRows: ExtractedPlayers['skippedRows'] = titleRows.map((row) => ({ text: formatRow(row), reason: 'header' }));
    const headerKeywords = [toKeyword(headers.join()), ...STAFF_SECTION_KEYWORDS, ...PLAYER_SECTION_KEYWORDS];
    const hasPlayerRoles = rows.some((row) => isPlayerRole(getCell(row, columnMap.role)));
    let isStaffSection = false;

    function getSkipReason(row: string[], fields: PlayerFields): SkipReason | undefined {
        const hasNumber = fields.number !== undefined;
        if (headerKeywords.includes(toKeyword(row.join()))) return 'header';
        if (isTotalsRow(row, fields.name)) return 'totals';
        if (!hasNumber && TITLE_PATTERN.test(fields.name)) return 'header';
        if (!fields.name || (!hasNumber && !isNameLike(fields.name))) return 'noName';
        if (fields.name.length > MAX_NAME_LENGTH) return 'nameTooLong';
        if ((isStaffSection && !hasNumber) || isStaffRow(row, fields, columnMap, hasPlayerRoles)) return 'staff';
        if (playerRows.some((playerRow) => isSamePlayer(playerRow.fields, fields))) return 'duplicate';
        return undefined;
    }

    for (const [rowIndex, row] of rows.entries()) {
        const rowKeyword = toKeyword(row.join());
        if (STAFF_SECTION_KEYWORDS.includes(rowKeyword)) isStaffSection = true;
        if (PLAYER_SECTION_KEYWORDS.includes(rowKeyword)) isStaffSection = false;

        const playerRow = parsePlayerRow(row, rowIndex, columnMap);
        const reason = getSkipReason(row, playerRow.fields);
        // A staff row is listed by name, without its contact details.
        if (reason) skippedRows.push({ text: reason === 'staff' ? playerRow.fields.name : formatRow(row), reason });
        else playerRows.push(playerRow);
    }
    return { playerRows, skippedRows };
}
