import type { Player } from '@rosinbook/shared/roster';
import {
    importedPlayers,
    isToBeSaved,
    listPlayers,
    planImport,
    type ImportEdits,
    type RosterSheet,
} from '@rosinbook/shared/rosterImport';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useActiveTeam, useTeamSelector } from '../../hooks/useActiveTeam';
import { haptics } from '../../services/haptics';
import { newId } from '../../services/ids';
import { selectAllPlayers } from '../../state/players/selectors';
import { Button, Card, Columns, Footer, ListRow, Notice, ScrollBody } from '../common';
import { ColumnChoices } from './ColumnChoices';
import { PlannedRow } from './PlannedRow';

interface Props {
    sheet: RosterSheet;
    /** With nothing, to start over. */
    onChange: (sheet?: RosterSheet) => void;
    onImport: (players: Player[]) => void;
}

export function ImportPreview({ sheet, onChange, onImport }: Props): ReactElement {
    const { t } = useTranslation();
    const teamId = useActiveTeam().id;
    const team = useTeamSelector(selectAllPlayers);
    const body = useRef<ScrollView>(null);
    const [edits, setEdits] = useState<ImportEdits>({});
    const { players, skipped } = useMemo(() => listPlayers(sheet), [sheet]);
    const plan = planImport(players, team, edits);
    const problems = plan.filter(({ problem }) => problem).length;
    const count = plan.filter(isToBeSaved).length;

    const changeColumns = (changed: RosterSheet): void => {
        if (changed.columns.number !== sheet.columns.number) setEdits({});
        onChange(changed);
    };
    const confirm = (): void => {
        if (problems === 0) return onImport(importedPlayers(plan, teamId, newId));
        haptics.warn();
        body.current?.scrollTo({ y: 0 });
    };

    const found = (
        <Card title={t('data.import.players', { count: plan.length })} rows>
            {plan.map((planned) => (
                <PlannedRow
                    key={`${sheet.columns.number} ${planned.row}`}
                    planned={planned}
                    onEdit={(edit) => setEdits((all) => ({ ...all, [planned.row]: { ...all[planned.row], ...edit } }))}
                />
            ))}
        </Card>
    );
    const reading = (
        <>
            <ColumnChoices sheet={sheet} onChange={changeColumns} />
            {skipped.length > 0 && (
                <Card title={t('data.import.skipped', { count: skipped.length })} rows>
                    {skipped.map(({ text, reason }, index) => (
                        <ListRow key={index} title={text} detail={t(`data.import.reason.${reason}`)} />
                    ))}
                </Card>
            )}
        </>
    );

    return (
        <>
            <ScrollBody ref={body}>
                {problems > 0 && <Notice tone="out" message={t('data.import.fixNumbers', { count: problems })} />}
                {count === 0 && <Notice message={t('data.import.nothingNew')} />}
                <Columns left={found} right={reading} />
            </ScrollBody>
            <Footer>
                <Button kind="secondary" compact label={t('data.import.startOver')} onPress={() => onChange()} />
                <Button compact label={t('data.import.confirm', { count })} disabled={count === 0} onPress={confirm} />
            </Footer>
        </>
    );
}
