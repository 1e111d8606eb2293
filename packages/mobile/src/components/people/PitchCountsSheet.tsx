import { correctPitchTotal, pitchCountOf, SIDES, UNASSIGNED, type Side } from '@rosinbook/shared/game';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { recordInGame } from '../../state/games/thunks';
import { useGameTeam } from '../../state/games/useGameTeam';
import { useAppDispatch } from '../../state/hooks';
import { pitchesText } from '../../state/pitching/usePitchLoad';
import { Button, Card, Sheet } from '../common';
import { PitchesDialog } from '../pitching/PitchesDialog';
import type { ViewProps } from './peopleView';
import { PlayerRow } from './PlayerRow';

export function PitchCountRow({ game, now, nameOf, side, playerId }: ViewProps & { side: Side; playerId: string }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [isCorrecting, setCorrecting] = useState(false);
    const { total, atLeast } = pitchCountOf(now[side], playerId);
    const title = t('people.pitchCounts.correctFor', { name: nameOf(playerId) });

    const correct = (pitches: number): void => {
        if (pitches !== total || atLeast) dispatch(recordInGame(game.id, correctPitchTotal(side, playerId, pitches)));
    };

    return (
        <>
            <PlayerRow
                game={game}
                playerId={playerId}
                detail={pitchesText(total, atLeast, t)}
                action={
                    <Button
                        kind="text"
                        compact
                        label={t('people.pitchCounts.correct')}
                        accessibilityLabel={title}
                        onPress={() => setCorrecting(true)}
                    />
                }
            />
            {isCorrecting && (
                <PitchesDialog kind="total" title={title} pitches={total} onSubmit={correct} onClose={() => setCorrecting(false)} />
            )}
        </>
    );
}

export function PitchCountsSheet(view: ViewProps): ReactElement {
    const { game, now, onClose } = view;
    const { t } = useTranslation();
    const names = { us: useGameTeam(game).name, them: game.opponent };
    const pitchersOf = (side: Side): string[] =>
        [...new Set([...Object.keys(now[side].pitches), now[side].field.P ?? UNASSIGNED])].filter((id) => id !== UNASSIGNED);

    return (
        <Sheet title={t('people.pitchCounts.title')} onClose={onClose}>
            {SIDES.filter((side) => pitchersOf(side).length > 0).map((side) => (
                <Card key={side} rows title={names[side]}>
                    {pitchersOf(side).map((playerId) => (
                        <PitchCountRow key={playerId} {...view} side={side} playerId={playerId} />
                    ))}
                </Card>
            ))}
        </Sheet>
    );
}
