import { boxScore, playerNames, type BattingLine, type PitchingLine, type Side } from '@rosinbook/shared/game';
import { formatInnings } from '@rosinbook/shared/stats';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { formatPitchCount } from '../../i18n/formatPitchCount';
import { Columns, Stack, TeamSwitch } from '../common';
import { BoxNotes } from './BoxNotes';
import { BoxTable, type Figure } from './BoxTable';

const BATTING = ['ab', 'r', 'h', 'rbi', 'bb', 'so'] as const;
const PITCHING = ['ip', 'h', 'r', 'er', 'bb', 'so', 'pitches'] as const;

const battingFigures = (line: BattingLine): Figure[] => BATTING.map((column) => line[column]);

function pitchingFigures(line: PitchingLine, atLeast: boolean): Figure[] {
    const shown = { ...line, ip: formatInnings(line.outs), pitches: formatPitchCount({ total: line.pitches, atLeast }) };
    return PITCHING.map((column) => shown[column]);
}

export const StatsTab = memo(function StatsTab({ game }: { game: GameView }): ReactElement {
    const { t } = useTranslation();
    const [side, setSide] = useState<Side>('us');
    const box = boxScore(game)[side];
    const nameOf = playerNames(game.now, t, 'full');
    const somePitchesMissed = box.pitching.some(({ count }) => count.atLeast);
    return (
        <Columns>
            <Stack>
                <TeamSwitch game={game} side={side} onChange={setSide} />
                <BoxTable
                    title={t('baseball.battingTitle')}
                    columns={BATTING.map((column) => ({
                        head: t(`baseball.batting.${column}`),
                        meaning: t(`spectator.box.batting.${column}`),
                    }))}
                    rows={box.batting.map(({ playerId, substitute, positions, line }) => ({
                        playerId,
                        name: nameOf(playerId),
                        note: positions.join('-'),
                        substitute,
                        figures: battingFigures(line),
                    }))}
                    totals={battingFigures(box.battingTotal)}
                />
            </Stack>
            <Stack>
                <BoxTable
                    title={t('baseball.pitchingTitle')}
                    columns={PITCHING.map((column) => ({
                        head: t(`baseball.pitching.${column}`),
                        meaning: t(`spectator.box.pitching.${column}`),
                    }))}
                    rows={box.pitching.map(({ playerId, line, count }) => ({
                        playerId,
                        name: nameOf(playerId),
                        figures: pitchingFigures(line, count.atLeast),
                    }))}
                    totals={pitchingFigures(box.pitchingTotal, somePitchesMissed)}
                />
                <BoxNotes box={box} nameOf={nameOf} />
            </Stack>
        </Columns>
    );
});
