import { countMisfits, foldGame, lineScore, type Game } from '@rosinbook/shared/game';
import type { TeamNames } from '@rosinbook/shared/scoreboard';
import { brand, radius, space } from '@rosinbook/shared/theme';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LivePill } from '../broadcast/LivePill';
import { AppBar, AppText } from '../common';
import { LineScoreTable } from '../scoreboard';
import { BigScore } from '../scoreboard/BigScore';
import { CountLamps } from '../scoreboard/CountLamps';
import { InningMark } from '../scoreboard/InningMark';
import type { LiveLayout } from './liveLayout';
import { LogAction } from './LogAction';

interface Props {
    game: Game;
    names: TeamNames;
    kind: LiveLayout['kind'];
}

/** The app bar and, on a phone, the scoreboard. A short phone has the inning and the count in place of the title. */
export function LiveHeader({ game, names, kind }: Props): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            <LiveBar
                gameId={game.id}
                title={t(`baseball.versus.${game.homeAway}`, { opponent: game.opponent })}
                misfits={countMisfits(game)}
                dense={kind !== 'wide'}
            >
                {kind === 'compact' ? <InningAndCount game={game} compact /> : undefined}
            </LiveBar>
            {kind !== 'wide' && <Scoreboard game={game} names={names} kind={kind} />}
        </>
    );
}

const TABLE_SIZES = { compact: 'compact', full: 'regular', wide: 'large' } as const;

export function Scoreboard({ game, names, kind }: Props): ReactElement {
    const score = lineScore(game);
    return (
        <View style={[styles.board, styles[kind]]}>
            {kind !== 'compact' && (
                <View style={styles.scoreRow}>
                    <BigScore score={score} names={names} />
                    <InningAndCount game={game} />
                </View>
            )}
            <LineScoreTable score={score} names={names} size={TABLE_SIZES[kind]} />
        </View>
    );
}

interface BarProps extends PropsWithChildren {
    gameId: string;
    title: string;
    misfits: number;
    dense: boolean;
}

const LiveBar = memo(function LiveBar({ gameId, title, misfits, dense, children }: BarProps): ReactElement {
    return (
        <AppBar
            back
            dense={dense}
            title={title}
            center={children}
            actions={
                <>
                    <LivePill gameId={gameId} />
                    <LogAction gameId={gameId} misfits={misfits} />
                </>
            }
        />
    );
});

function InningAndCount({ game, compact = false }: { game: Game; compact?: boolean }): ReactElement {
    const { t } = useTranslation();
    const { inning, half, balls, strikes, outs } = foldGame(game).now;
    const { current, inningsPlayed, finalAfter } = lineScore(game);
    const ending = (): string => {
        if (game.state !== 'final') return t('spectator.endOf', { innings: inningsPlayed });
        return finalAfter ? t('spectator.finalAfter', { innings: finalAfter }) : t('spectator.pill.final');
    };
    return (
        <View style={[styles.situation, !compact && styles.spread]}>
            {current ? (
                <>
                    <InningMark inning={inning} half={half} compact={compact} />
                    <CountLamps balls={balls} strikes={strikes} outs={outs} />
                </>
            ) : (
                <AppText
                    testID="inning"
                    variant={compact ? 'figure' : 'figureLarge'}
                    color="accent"
                    numberOfLines={1}
                    allowFontScaling={false}
                >
                    {ending()}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    board: { backgroundColor: brand.navy },
    compact: { paddingHorizontal: space.xs, paddingBottom: space.xs },
    full: { gap: space.xs, paddingHorizontal: space.sm, paddingBottom: space.sm },
    wide: { padding: space.md, gap: space.sm, borderRadius: radius.md },
    scoreRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.sm },
    situation: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    spread: { flex: 1, justifyContent: 'space-between' },
});
