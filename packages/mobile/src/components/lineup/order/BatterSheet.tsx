import { isSpotLocked, moveBatter, stepBatter, toggleAbsent, toggleSpotLock, type Batter } from '@rosinbook/shared/lineup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LineupChange } from '../../../state/lineups/thunks';
import { useOpenLineup } from '../../../state/lineups/useOpenLineup';
import { Card, Chip, ChipRow, FIVE_COLUMN_CHIP_STYLE, ListRow, SectionLabel, Sheet } from '../../common';

const STEPS = [
    { direction: -1, icon: 'arrow-up', label: 'lineup.order.moveUp' },
    { direction: 1, icon: 'arrow-down', label: 'lineup.order.moveDown' },
] as const;

/** Reordering by taps, and a batter's lock. */
export function BatterSheet({ batter: { player, spot }, onClose }: { batter: Batter; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const { lineup, edit } = useOpenLineup();
    const locked = isSpotLocked(lineup, player.id);
    const closing = (change: LineupChange) => (): void => {
        onClose();
        edit(change);
    };

    return (
        <Sheet title={player.name} subtitle={t('lineup.order.spot', { spot: spot + 1 })} onClose={onClose}>
            <SectionLabel>{t('lineup.order.moveTo')}</SectionLabel>
            <ChipRow label={t('lineup.order.moveTo')} exclusive>
                {lineup.battingOrder.map((holder, index) => (
                    <Chip
                        key={holder}
                        exclusive
                        label={String(index + 1)}
                        accessibilityLabel={t('lineup.order.spot', { spot: index + 1 })}
                        selected={index === spot}
                        disabled={index !== spot && (locked || isSpotLocked(lineup, holder))}
                        onPress={closing((current) => moveBatter(current, player.id, index))}
                        style={FIVE_COLUMN_CHIP_STYLE}
                    />
                ))}
            </ChipRow>
            <Card rows>
                {STEPS.map(({ direction, icon, label }) => (
                    <ListRow
                        key={label}
                        icon={icon}
                        title={t(label)}
                        disabled={stepBatter(lineup, player.id, direction) === lineup}
                        onPress={closing((current) => stepBatter(current, player.id, direction))}
                    />
                ))}
                <ListRow
                    icon={locked ? 'lock-open-variant-outline' : 'lock-outline'}
                    title={t(locked ? 'lineup.sheet.unlock' : 'lineup.sheet.lock')}
                    onPress={closing((current) => toggleSpotLock(current, player.id))}
                />
                <ListRow
                    icon="account-off-outline"
                    title={t('lineup.sheet.markAbsent')}
                    onPress={closing((current, roster) => toggleAbsent(current, roster, player.id))}
                />
            </Card>
        </Sheet>
    );
}
