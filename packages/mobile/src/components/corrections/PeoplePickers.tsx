import {
    correctBatter,
    correctPitcher,
    currentPitcher,
    fieldingSide,
    foldGame,
    insertArrivalBefore,
    missedPitchingChange,
    newOpponent,
    playerOf,
    playLog,
    substitutesOf,
    type Game,
    type LogRow,
} from '@rosinbook/shared/game';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { recordInGame } from '../../state/games/thunks';
import { useAppDispatch } from '../../state/hooks';
import { Segmented } from '../common';
import { PickerRow } from './PickerRow';
import { useNames } from './useNames';
import { useRecord } from './useRecord';

const SCOPES = ['fromHereOn', 'thisPlayOnly'] as const;

interface Props {
    game: Game;
    row: LogRow;
}

export function BatterPicker({ game, row, batterId }: Props & { batterId: string }): ReactElement {
    const { t } = useTranslation();
    const { numbered } = useNames(game);
    const dispatch = useAppDispatch();
    const { before } = row.step;
    const { now } = foldGame(game);
    const team = before[before.batting];
    // Nothing is known of the opponent's bench, and their pitchers are no pinch hitters.
    const bench = before.batting === 'us' ? substitutesOf(team) : [];
    const laterArrivals = now[before.batting].order.filter(
        ({ playerId, earlier }) => earlier.length === 0 && !playerOf(before, playerId)
    );
    const batters = [...team.order.filter(({ vacated }) => !vacated), ...laterArrivals];

    const chooseBatter = (playerId: string): void => {
        const player = playerOf(now, playerId) ?? { id: playerId };
        if (!playerOf(before, playerId)) dispatch(recordInGame(game.id, insertArrivalBefore(row, player)));
        dispatch(
            recordInGame(game.id, (_now, storedGame) => {
                // The insertion has refolded this row.
                const storedRow = playLog(storedGame)
                    .flatMap(({ rows }) => rows)
                    .find(({ step }) => step.id === row.step.id);
                return storedRow && correctBatter(storedGame, storedRow, player);
            })
        );
    };

    return (
        <PickerRow
            label={t('corrections.batter')}
            shown={numbered(batterId)}
            value={batterId}
            options={[
                ...batters.map(({ playerId }) => ({ value: playerId, label: numbered(playerId) })),
                ...bench.map(({ id }) => ({ value: id, label: t('corrections.pinchHitter', { name: numbered(id) }) })),
            ]}
            onChange={chooseBatter}
        />
    );
}

export function PitcherPicker({ game, row }: Props): ReactElement {
    const { t } = useTranslation();
    const { numbered } = useNames(game);
    const record = useRecord(game);
    const [scope, setScope] = useState<(typeof SCOPES)[number]>('fromHereOn');
    const { before, pitcherId } = row.step;
    const { now } = foldGame(game);
    const side = fieldingSide(before);
    const { players } = now[side];
    const newcomer = side === 'them' ? [{ value: newOpponent(now).id, label: t('corrections.newPitcher') }] : [];

    const choose = (id: string): void => {
        const onMound = currentPitcher(before);
        if (scope === 'thisPlayOnly' || id === onMound) return record(correctPitcher(row, id));
        if (pitcherId !== onMound) record(correctPitcher(row, onMound));
        record(missedPitchingChange(game, row, playerOf(now, id) ?? { id }));
    };

    return (
        <PickerRow
            label={t('baseball.position.P')}
            shown={numbered(pitcherId)}
            value={pitcherId}
            options={[
                ...players.map(({ id }) => ({ value: id, label: numbered(id) })),
                ...(scope === 'fromHereOn' ? newcomer : []),
            ]}
            onChange={choose}
        >
            <Segmented
                label={t('corrections.pitcherScope')}
                options={SCOPES.map((value) => ({ value, label: t(`corrections.${value}`) }))}
                value={scope}
                onChange={setScope}
            />
        </PickerRow>
    );
}
