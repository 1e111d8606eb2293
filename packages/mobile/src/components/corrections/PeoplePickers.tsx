import {
    correctBatter,
    correctPitcher,
    currentPitcher,
    fieldingSide,
    foldGame,
    missedPitchingChange,
    newOpponent,
    playerOf,
    substitutesOf,
    type Game,
    type LogRow,
} from '@rosinbook/shared/game';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
    const record = useRecord(game);
    const { before } = row.step;
    const team = before[before.batting];
    // Nothing is known of the opponent's bench, and their pitchers are no pinch hitters.
    const bench = before.batting === 'us' ? substitutesOf(team) : [];
    const batters = team.order.filter(({ vacated }) => !vacated);

    return (
        <PickerRow
            label={t('corrections.batter')}
            shown={numbered(batterId)}
            value={batterId}
            options={[
                ...batters.map(({ playerId }) => ({ value: playerId, label: numbered(playerId) })),
                ...bench.map(({ id }) => ({ value: id, label: t('corrections.pinchHitter', { name: numbered(id) }) })),
            ]}
            onChange={(id) => record(correctBatter(game, row, playerOf(before, id) ?? { id }))}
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
