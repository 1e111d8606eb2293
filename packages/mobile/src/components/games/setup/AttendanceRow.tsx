import { presentPlayers } from '@rosinbook/shared/lineup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeam, useTeamSelector } from '../../../hooks/useActiveTeam';
import { selectRoster } from '../../../state/players/selectors';
import { Button, Card, ListRow, PlayerToken, Sheet, SwitchRow } from '../../common';
import type { LineupChoice } from './useLineupChoice';

export function AttendanceRow({ chosen, setAbsent }: LineupChoice): ReactElement {
    const { t } = useTranslation();
    const { uniform } = useActiveTeam();
    const roster = useTeamSelector(selectRoster);
    const [isOpen, setOpen] = useState(false);
    const { absent } = chosen;
    const title = t('games.attendance.title');
    const detail = t('games.attendance.count', { present: presentPlayers(chosen, roster).length, total: roster.length });

    return (
        <>
            <ListRow chevron icon="account-check-outline" title={title} detail={detail} onPress={() => setOpen(true)} />
            {isOpen && (
                <Sheet title={title} subtitle={t('games.attendance.hint')} onClose={() => setOpen(false)}>
                    <Card rows>
                        {roster.map(({ id, name, number }) => (
                            <SwitchRow
                                key={id}
                                title={name}
                                leading={<PlayerToken size={36} label={number} uniform={uniform} />}
                                value={!absent.includes(id)}
                                onChange={(isHere) => setAbsent(isHere ? absent.filter((other) => other !== id) : [...absent, id])}
                            />
                        ))}
                    </Card>
                    <Button label={t('common.done')} onPress={() => setOpen(false)} />
                </Sheet>
            )}
        </>
    );
}
