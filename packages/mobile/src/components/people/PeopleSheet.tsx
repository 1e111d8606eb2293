import { currentBatter, fieldingSide, foldGame, getBenchPlayers, playerNames, spotById, type Game } from '@rosinbook/shared/game';
import { FIELD_POSITIONS } from '@rosinbook/shared/roster';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '../../services/haptics';
import { recordInGame, type BuildEvent } from '../../state/games/thunks';
import { useAppStore } from '../../state/hooks';
import { ArrivalSheet } from './ArrivalSheet';
import { CurrentBatterSheet } from './CurrentBatterSheet';
import { FielderSheet } from './FielderSheet';
import { LeaveSheet, WhoLeavesSheet } from './LeaveSheet';
import { OrderSheet } from './OrderSheet';
import { PeopleMenu } from './PeopleMenu';
import type { PeopleRequest, ViewProps } from './peopleView';
import { PitchCountsSheet } from './PitchCountsSheet';
import { PitcherSheet } from './PitcherSheet';
import { RunnerSheet } from './RunnerSheet';
import { SpotSheet } from './SpotSheet';

export type { PeopleRequest };

function RequestedSheet({ request, ...view }: ViewProps & { request: PeopleRequest }): ReactElement {
    const { now } = view;
    switch (request.kind) {
        case 'menu':
            return <PeopleMenu {...view} />;
        case 'batter':
        case 'spot': {
            const spot = request.kind === 'spot' ? spotById(now.us, request.spot) : currentBatter(now);
            const side = request.kind === 'spot' ? 'us' : now.batting;
            if (spot) return <SpotSheet {...view} side={side} spot={spot} />;
            return side === 'us' ? <ArrivalSheet {...view} /> : <PeopleMenu {...view} />;
        }
        case 'currentBatter':
            return <CurrentBatterSheet {...view} />;
        case 'pitcher':
            return <PitcherSheet {...view} side={request.side ?? fieldingSide(now)} />;
        case 'fielder':
            return <FielderSheet {...view} position={request.position} />;
        case 'runner':
            return <RunnerSheet {...view} base={request.base} />;
        case 'order':
            return <OrderSheet {...view} />;
        case 'arrival':
            return <ArrivalSheet {...view} />;
        case 'leave':
            return request.playerId ? <LeaveSheet {...view} playerId={request.playerId} /> : <WhoLeavesSheet {...view} />;
        case 'pitchCounts':
            return <PitchCountsSheet {...view} />;
    }
}

interface Props {
    game: Game;
    request: PeopleRequest;
    onClose: () => void;
}

/** Every change of who bats, runs, pitches or is at the game. It records the change itself. */
export function PeopleSheet({ game, request: first, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const store = useAppStore();
    const [request, open] = useState(first);
    const answered = useRef<PeopleRequest>(undefined);
    const { now } = foldGame(game);

    const finish = (...events: BuildEvent[]): void => {
        // A double tap must not bring in two new pitchers.
        if (answered.current === request) return;
        answered.current = request;
        for (const event of events) store.dispatch(recordInGame(game.id, event));
        haptics.succeed();
        const after = foldGame(store.getState().games.records[game.id] ?? game).now;
        const vacatedPosition = FIELD_POSITIONS.find((position) => now.us.field[position] && !after.us.field[position]);
        // Without a continuous order, the leave sheet has already offered the bench.
        const canFillFromBench = after.us.everyoneBats && getBenchPlayers(after.us).length > 0;
        if (vacatedPosition === 'P') open({ kind: 'pitcher', side: 'us' });
        else if (vacatedPosition && canFillFromBench) open({ kind: 'fielder', position: vacatedPosition });
        else if (request.kind === 'arrival' && request.next) open(request.next);
        else onClose();
    };

    return (
        <RequestedSheet
            request={request}
            game={game}
            now={now}
            nameOf={playerNames(now, t)}
            open={open}
            finish={finish}
            onClose={onClose}
        />
    );
}
