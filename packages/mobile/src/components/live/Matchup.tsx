import {
    batterToday,
    currentPitcher,
    dueUp,
    fieldingSide,
    foldGame,
    playerNames,
    UNASSIGNED,
    type Game,
} from '@rosinbook/shared/game';
import { shortTeamNames, type TeamNames } from '@rosinbook/shared/scoreboard';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePitchLoad } from '../../state/pitching/usePitchLoad';
import { dotted } from '../games/dotted';
import { numberedName } from './numberedName';
import { PersonCard } from './PersonCard';
import type { ScorerActions } from './useScorer';

interface Props {
    game: Game;
    names: TeamNames;
    cardHeight: number;
    openSheet: ScorerActions['openSheet'];
}

/** The batter's card and the pitcher's. A tap on either replaces him. */
export function Matchup({ game, names, cardHeight, openSheet }: Props): ReactElement {
    const { t } = useTranslation();
    const { now } = foldGame(game);
    const nameOf = playerNames(now, t);
    const { count, ...load } = usePitchLoad(game);
    const [batter, onDeck] = dueUp(now[now.batting]);
    const batterId = batter?.playerId ?? UNASSIGNED;
    const { hits, atBats, results } = batterToday(game, batterId);
    // The at-bats already count plain outs.
    const notableResults = results
        .filter((result) => result !== 'OUT')
        .map((result) => t(`plays.badges.${result}`))
        .join(', ');

    return (
        <>
            <PersonCard
                testID="batter-card"
                role={
                    batter
                        ? t('live.batter.slot', {
                              slot: now[now.batting].order.indexOf(batter) + 1,
                              of: now[now.batting].order.length,
                          })
                        : t('live.batter.title')
                }
                name={numberedName(now, nameOf, batterId)}
                line={
                    results.length > 0 ? dotted(t('games.line.hits', { hits, atBats }), notableResults) : t('live.batter.firstTurn')
                }
                note={onDeck && t('live.batter.onDeck', { name: nameOf(onDeck.playerId) })}
                hint={t('live.batter.hint')}
                height={cardHeight}
                onPress={useCallback(() => openSheet({ kind: 'batter' }), [openSheet])}
            />
            <PersonCard
                testID="pitcher-card"
                role={t('live.pitcher.title', { team: shortTeamNames(names)[fieldingSide(now)] })}
                name={numberedName(now, nameOf, currentPitcher(now))}
                line={count}
                {...load}
                hint={t('live.pitcher.hint')}
                height={cardHeight}
                onPress={useCallback(() => openSheet({ kind: 'pitcher' }), [openSheet])}
            />
        </>
    );
}
