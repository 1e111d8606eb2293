import { rankCandidates } from '@rosinbook/shared/lineup';
import { FIELD_POSITIONS, type Player } from '@rosinbook/shared/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, ChipRow, ListRow, SectionLabel, Sheet } from '../common';
import { holderOf, shownPositions, type Defense, type DefenseActions } from './defense';
import { FitBadge } from './FitBadge';

interface Props {
    player: Player;
    defense: Defense;
    actions: DefenseActions;
    onClose: () => void;
}

/** Lists the positions for a bench player: the player's own first, then the open ones, then the rest. */
export function BenchSheet({ player, defense, actions, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const { onMove, onToggleAbsent, onToggleBenchLock } = actions;
    const locked = defense.lockedBenchIds?.includes(player.id);
    const absent = defense.absent?.includes(player.id);
    const visiblePositions = shownPositions(defense);
    const vacant = FIELD_POSITIONS.filter((position) => !holderOf(defense, position));
    const positions = [...new Set([...player.positions, ...vacant, ...visiblePositions])].filter((position) =>
        visiblePositions.includes(position)
    );

    return (
        <Sheet title={player.name} subtitle={defense.restNotes?.[player.id]} onClose={onClose}>
            {(onToggleAbsent ?? onToggleBenchLock) && (
                <ChipRow label={player.name}>
                    {onToggleBenchLock && !absent && (
                        <Chip
                            icon={locked ? 'lock-open-variant-outline' : 'lock-outline'}
                            label={t(locked ? 'lineup.sheet.unlock' : 'lineup.sheet.lock')}
                            onPress={() => {
                                onClose();
                                onToggleBenchLock(player.id);
                            }}
                        />
                    )}
                    {onToggleAbsent && (
                        <Chip
                            icon={absent ? 'account-check-outline' : 'account-off-outline'}
                            label={t(absent ? 'lineup.sheet.markPresent' : 'lineup.sheet.markAbsent')}
                            onPress={() => {
                                onClose();
                                onToggleAbsent(player.id);
                            }}
                        />
                    )}
                </ChipRow>
            )}
            <SectionLabel>{t('lineup.sheet.positions')}</SectionLabel>
            <Card rows>
                {positions.map((position) => {
                    const [candidate] = rankCandidates(position, [player], Object.keys(defense.restNotes ?? {}));
                    return (
                        <ListRow
                            key={position}
                            title={t(`baseball.position.${position}`)}
                            detail={holderOf(defense, position)?.name ?? t('lineup.sheet.vacant')}
                            trailing={candidate && <FitBadge fit={candidate.fit} />}
                            onPress={() => {
                                onClose();
                                onMove(player.id, position);
                            }}
                        />
                    );
                })}
            </Card>
        </Sheet>
    );
}
