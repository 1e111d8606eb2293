import { playLog, type Game } from '@rosinbook/shared/game';
import { Fragment, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGameTeam } from '../../state/games/useGameTeam';
import { Card, Notice } from '../common';
import { HalfHeading } from './HalfHeading';
import { PlayRow } from './PlayRow';
import { useNames } from './useNames';

/** Enough halves to fill a screen. The rest render after the first paint. */
const INITIAL_HALF_COUNT = 4;

/** The play-by-play to read, from the first inning on. It sits in its screen's own scroll view. */
export function PlayList({ game, scoringOnly }: { game: Game; scoringOnly?: boolean }): ReactElement {
    const { t } = useTranslation();
    const { nameOf } = useNames(game);
    const teams = { us: useGameTeam(game).name, them: game.opponent };
    const halves = playLog(game).filter(({ runs }) => runs > 0 || !scoringOnly);
    const renderedHalfCount = useDeferredValue(Infinity, INITIAL_HALF_COUNT);

    if (halves.length === 0) return <Notice message={t(scoringOnly ? 'corrections.noRuns' : 'corrections.emptyTitle')} />;
    return (
        <View>
            {halves.slice(0, renderedHalfCount).map(({ inning, half, batting, runs, rows }) => (
                <Fragment key={`${inning}${half}`}>
                    <HalfHeading inning={inning} half={half} team={teams[batting]} runs={runs} />
                    <Card rows>
                        {rows
                            .filter(({ score }) => score || !scoringOnly)
                            .map((row) => (
                                <PlayRow key={row.step.id} step={row.step} misfit={row.misfit} nameOf={nameOf} />
                            ))}
                    </Card>
                </Fragment>
            ))}
        </View>
    );
}
