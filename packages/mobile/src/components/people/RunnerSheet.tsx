import { courtesyRun, newOpponent, pinchRun, runnerOn, spotById, type GamePlayer } from '@rosinbook/shared/game';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ListRow, Segmented, Sheet } from '../common';
import { courtesyRunners, freeSubstitutes, lastBatterOut, wasReplaced } from './candidates';
import type { ViewProps } from './peopleView';
import { PlayerRow } from './PlayerRow';

const KINDS = ['pinch', 'courtesy'] as const;

export function RunnerSheet({ game, now, nameOf, finish, onClose, base }: ViewProps & { base: number }): ReactElement | null {
    const { t } = useTranslation();
    const [chosen, choose] = useState<(typeof KINDS)[number]>('pinch');
    const runner = runnerOn(now, base);
    if (!runner) return null;

    const side = now.batting;
    const name = nameOf(runner.playerId);
    const bench = freeSubstitutes(now, side);
    const holdsSpot = spotById(now[side], runner.spot)?.playerId === runner.playerId;
    const canPinchRun = holdsSpot && (side === 'them' || bench.length > 0);
    const kind = canPinchRun ? chosen : 'courtesy';
    const lastOut = lastBatterOut(game);

    const pinchRow = (player: GamePlayer): ReactElement => (
        <PlayerRow
            key={player.id}
            game={game}
            playerId={player.id}
            detail={wasReplaced(now[side], player.id) ? t('people.spot.reentry') : undefined}
            onPress={() => finish((at) => pinchRun(at, base, player))}
        />
    );
    const courtesyRow = ({ id }: GamePlayer): ReactElement => (
        <PlayerRow
            key={id}
            game={game}
            playerId={id}
            detail={id === lastOut ? t('people.runner.lastOut') : undefined}
            onPress={() => finish((at) => courtesyRun(at, base, id))}
        />
    );

    return (
        <Sheet title={t('people.runner.title', { name })} onClose={onClose}>
            {canPinchRun && (
                <Segmented
                    label={t('people.runner.kind')}
                    options={KINDS.map((value) => ({ value, label: t(`people.runner.${value}.title`) }))}
                    value={kind}
                    onChange={choose}
                />
            )}
            <AppText variant="caption" color="muted" align="center">
                {t(`people.runner.${kind}.detail`, { name })}
            </AppText>
            <Card rows>
                {kind === 'pinch' && side === 'them' && (
                    <ListRow
                        icon="account-plus-outline"
                        title={t('people.runner.newRunner')}
                        onPress={() => finish((at) => pinchRun(at, base, newOpponent(at)))}
                    />
                )}
                {kind === 'pinch' ? bench.map(pinchRow) : courtesyRunners(game).map(courtesyRow)}
            </Card>
        </Sheet>
    );
}
