import { hasActivePlan } from '@rosinbook/shared/innings';
import { openPositions, ORDER_MODES, setDhBatsForPitcher, setOrderMode } from '@rosinbook/shared/lineup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenLineup } from '../../../state/lineups/useOpenLineup';
import { Card, Notice, Segmented, SwitchRow } from '../../common';

/** Who bats, and which positions still have nobody to bat for them. */
export function OrderOptions(): ReactElement {
    const { t } = useTranslation();
    const { lineup, edit } = useOpenLineup();
    const open = openPositions(lineup);
    return (
        <>
            <Segmented
                label={t('lineup.order.modes')}
                options={ORDER_MODES.map((value) => ({ value, label: t(`lineup.order.${value}`) }))}
                value={lineup.orderMode}
                onChange={(mode) => edit((current, roster) => setOrderMode(current, roster, mode))}
            />
            {lineup.orderMode === 'withDH' && (
                <Card rows>
                    <SwitchRow
                        title={t('lineup.order.dhForPitcher')}
                        value={lineup.dhBatsForPitcher}
                        onChange={(value) => edit((current, roster) => setDhBatsForPitcher(current, roster, value))}
                    />
                </Card>
            )}
            {lineup.laterInnings && !hasActivePlan(lineup) && <Notice message={t('innings.paused')} />}
            {lineup.battingOrder.length > 0 && open.length > 0 && (
                <Notice tone="warning" message={t('lineup.order.open', { positions: open.join(', ') })} />
            )}
        </>
    );
}
