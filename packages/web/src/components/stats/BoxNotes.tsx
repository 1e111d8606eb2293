import type { NameOf, SideBox } from '@rosinbook/shared/game';
import { formatPlayerCounts } from '@rosinbook/shared/scoreboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../common';
import { Terms, type Term } from './Terms';

const NOTED = ['hr', 'triple', 'double', 'sb', 'cs', 'hbp', 'sf', 'sh'] as const;

/** What a box score prints under its tables. */
export function BoxNotes({ box, nameOf }: { box: SideBox; nameOf: NameOf }): ReactElement {
    const { t } = useTranslation();
    const notes: Term[] = [
        ...NOTED.map((figure): Term => [
            t(`spectator.box.notes.${figure}`),
            formatPlayerCounts(
                box.batting.map(({ playerId, line }) => [playerId, line[figure]]),
                nameOf
            ),
        ]),
        [t('spectator.box.notes.errors'), formatPlayerCounts(Object.entries(box.errors), nameOf)],
        [t('spectator.box.notes.leftOnBase'), String(box.leftOnBase)],
    ];
    return (
        <Card>
            <Terms entries={notes.filter(([, text]) => text)} />
        </Card>
    );
}
