import type { Translate } from '../i18n';
import { RATING_KEYS, type Player } from '../roster';
import { serializeCsv } from './serializeCsv';

const FIELDS = ['number', 'name', 'positions', 'bats', 'throws'] as const;

/** Includes every field except the photo, with headers that the roster import recognizes. */
export function buildRosterCsv(players: readonly Player[], t: Translate): string {
    const headers = [
        ...FIELDS.map((field) => t(`data.import.field.${field}`)),
        ...RATING_KEYS.map((ratingKey) => t(`baseball.ratingShort.${ratingKey}`)),
        t('team.form.barred'),
    ];
    const rows = players.map((player) => [
        player.number,
        player.name,
        player.positions.join('/'),
        player.bats,
        player.throws,
        ...RATING_KEYS.map((ratingKey) => player[ratingKey]),
        player.barredPositions.join('/'),
    ]);
    return serializeCsv([headers, ...rows]);
}
