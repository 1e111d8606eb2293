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

/** Where a bench player can go in: his own positions, then the open ones, then the rest. */
export function BenchSheet({ player, defense, actions: { onMove, onToggleAbsent }, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const absent = defense.absent?.includes(player.id);
    const shown = shownPositions(defense);
    const vacant = FIELD_POSITIONS.filter((position) => !holderOf(defense, position));
    const positions = [...new Set([...player.positions, ...vacant, ...shown])].filter((position) => shown.includes(position));

    return (
        <Sheet title={player.name} subtitle={defense.restNotes?.[player.id]} onClose={onClose}>
            {onToggleAbsent && (
                <ChipRow label={player.name}>
                    <Chip
                        icon={absent ? 'account-check-outline' : 'account-off-outline'}
                        label={t(absent ? 'lineup.sheet.markPresent' : 'lineup.sheet.markAbsent')}
                        onPress={() => {
                            onClose();
                            onToggleAbsent(player.id);
                        }}
                    />
                </ChipRow>
            )}
            <SectionLabel>{t('lineup.sheet.positions')}</SectionLabel>
            <Card rows>
                {positions.map((position) => {
                    const rank = player.positions.indexOf(position);
                    return (
                        <ListRow
                            key={position}
                            title={t(`baseball.position.${position}`)}
                            detail={holderOf(defense, position)?.name ?? t('lineup.sheet.vacant')}
                            trailing={rank >= 0 && <FitBadge fit={rank === 0 ? 'primary' : 'secondary'} />}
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
