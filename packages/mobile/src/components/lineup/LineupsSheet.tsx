import { hasActivePlan } from '@rosinbook/shared/innings';
import { createLineup, type Lineup } from '@rosinbook/shared/lineup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeam, useTeamSelector } from '../../hooks/useActiveTeam';
import { newId } from '../../services/ids';
import { useAppDispatch } from '../../state/hooks';
import { selectLineups } from '../../state/lineups/selectors';
import { openLineup } from '../../state/lineups/thunks';
import { Button, Card, RadioRow, Sheet } from '../common';

export function LineupsSheet({ onClose }: { onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const team = useActiveTeam();
    const lineups = useTeamSelector(selectLineups);

    const open = (lineup: Lineup): void => {
        onClose();
        dispatch(openLineup(lineup));
    };

    const unusedName = (number: number): string => {
        const name = t('lineup.saved.defaultName', { number });
        return lineups.some((lineup) => lineup.name === name) ? unusedName(number + 1) : name;
    };

    const startAnother = (): void =>
        open(
            createLineup({
                id: newId(),
                teamId: team.id,
                name: unusedName(lineups.length + 1),
                draft: true,
                updatedAt: team.createdAt,
            })
        );

    const describeLineup = (lineup: Lineup): string =>
        [
            lineup.draft && t('lineup.saved.draft'),
            t(`lineup.formation.${lineup.formation}`),
            t('lineup.saved.batters', { count: lineup.battingOrder.length }),
            hasActivePlan(lineup) && t('innings.title'),
        ]
            .filter(Boolean)
            .join(' · ');

    return (
        <Sheet title={t('lineup.saved.title')} subtitle={team.name} onClose={onClose}>
            {lineups.length > 0 && (
                <Card rows>
                    {lineups.map((lineup, index) => (
                        <RadioRow
                            key={lineup.id}
                            title={lineup.name}
                            detail={describeLineup(lineup)}
                            selected={index === 0}
                            onPress={() => open(lineup)}
                        />
                    ))}
                </Card>
            )}
            <Button kind="tonal" icon="plus" label={t('lineup.saved.new')} onPress={startAnother} />
        </Sheet>
    );
}
