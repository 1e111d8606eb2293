import type { NameOf, SideBox } from '@rosinbook/shared/game';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../common';
import { Terms, type Term } from './Terms';

const NOTED = ['hr', 'triple', 'double', 'sb', 'cs', 'hbp', 'sf', 'sh'] as const;

/** What a box score prints under its tables. */
export function BoxNotes({ box, nameOf }: { box: SideBox; nameOf: NameOf }): ReactElement {
    const { t } = useTranslation();
    const credit = (tallies: [playerId: string, times: number][]): string =>
        tallies
            .filter(([, times]) => times > 0)
            .map(([playerId, times]) => (times > 1 ? `${nameOf(playerId)} (${times})` : nameOf(playerId)))
            .join(', ');

    const notes: Term[] = [
        ...NOTED.map((figure): Term => [
            t(`spectator.box.notes.${figure}`),
            credit(box.batting.map(({ playerId, line }) => [playerId, line[figure]])),
        ]),
        [t('spectator.box.notes.errors'), credit(Object.entries(box.errors))],
        [t('spectator.box.notes.leftOnBase'), String(box.leftOnBase)],
    ];
    return (
        <Card>
            <Terms entries={notes.filter(([, text]) => text)} />
        </Card>
    );
}
