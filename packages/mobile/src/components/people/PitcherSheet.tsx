import { changePitcher, newOpponent, presentPlayers, type GamePlayer, type Side } from '@rosinbook/shared/game';
import { positionOf, rankCandidates } from '@rosinbook/shared/lineup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playingDay } from '../../state/games/playingDay';
import { useAppSelector } from '../../state/hooks';
import { selectArms } from '../../state/pitching/selectors';
import { pitchesText } from '../../state/pitching/usePitchLoad';
import { useRestMarks } from '../../state/pitching/useRestMarks';
import { selectAllPlayers } from '../../state/players/selectors';
import { Card, ListRow, Sheet } from '../common';
import { dotted } from '../games/dotted';
import { knownRelievers } from './candidates';
import { IdentifyRow } from './IdentifyRow';
import type { ViewProps } from './peopleView';
import { PitchCountRow } from './PitchCountsSheet';
import { PlayerRow } from './PlayerRow';

/** Pitchers first, and those who should rest last. */
function OurRelievers({ game, now, open, finish }: ViewProps): ReactElement {
    const { t } = useTranslation();
    const day = playingDay(game);
    const marks = useRestMarks(game.teamId, day);
    const arms = useAppSelector((state) => selectArms(state, game.teamId, day));
    const roster = useAppSelector((state) => selectAllPlayers(state, game.teamId));
    const ranking = rankCandidates('P', roster, marks.resting).map(({ player }) => player.id);
    const relievers = presentPlayers(now.us)
        .filter(({ id }) => id !== now.us.field.P)
        .sort((one, other) => ranking.indexOf(one.id) - ranking.indexOf(other.id));

    const detailOf = ({ id }: GamePlayer): string => {
        const arm = arms[id];
        return dotted(
            positionOf(now.us.field, id) ?? t('baseball.bench'),
            arm && arm.pitches > 0 && pitchesText(arm.pitches, arm.atLeast, t)
        );
    };

    return (
        <Card rows title={t('people.pitcher.bringIn')}>
            {relievers.map((player) => (
                <PlayerRow
                    key={player.id}
                    game={game}
                    playerId={player.id}
                    detail={detailOf(player)}
                    warning={marks.pitching[player.id]}
                    onPress={() => finish((at) => changePitcher(at, 'us', player))}
                />
            ))}
            <ListRow
                icon="account-plus-outline"
                title={t('people.arrival.title')}
                onPress={() => open({ kind: 'arrival', next: { kind: 'pitcher', side: 'us' } })}
            />
        </Card>
    );
}

function TheirRelievers({ game, now, finish }: ViewProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Card rows title={t('people.pitcher.bringIn')}>
            <ListRow
                icon="account-plus-outline"
                title={t('people.pitcher.newPitcher')}
                onPress={() => finish((at) => changePitcher(at, 'them', newOpponent(at)))}
            />
            {knownRelievers(now.them).map((player) => (
                <PlayerRow
                    key={player.id}
                    game={game}
                    playerId={player.id}
                    onPress={() => finish((at) => changePitcher(at, 'them', player))}
                />
            ))}
        </Card>
    );
}

export function PitcherSheet({ side, ...view }: ViewProps & { side: Side }): ReactElement {
    const { t } = useTranslation();
    const pitcherId = view.now[side].field.P;
    return (
        <Sheet title={t(`people.pitcher.${side}`)} onClose={view.onClose}>
            {pitcherId !== undefined && (
                <Card rows>
                    <PitchCountRow {...view} side={side} playerId={pitcherId} />
                    {side === 'them' && <IdentifyRow {...view} playerId={pitcherId} />}
                </Card>
            )}
            {side === 'us' ? <OurRelievers {...view} /> : <TheirRelievers {...view} />}
        </Sheet>
    );
}
