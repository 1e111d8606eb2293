import type { Translate } from '../i18n';
import { RATING_KEYS, type Player } from '../roster';
import { toCsv } from './toCsv';

const FIELDS = ['number', 'name', 'positions', 'bats', 'throws'] as const;

/** All of a player but the photo, under headings that the roster import knows. */
export function rosterCsv(players: readonly Player[], t: Translate): string {
    return toCsv([
        [
            ...FIELDS.map((field) => t(`data.import.field.${field}`)),
            ...RATING_KEYS.map((key) => t(`baseball.ratingShort.${key}`)),
            t('team.form.barred'),
        ],
        ...players.map((player) => [
            player.number,
            player.name,
            player.positions.join('/'),
            player.bats,
            player.throws,
            ...RATING_KEYS.map((key) => player[key]),
            player.barredPositions.join('/'),
        ]),
    ]);
}
