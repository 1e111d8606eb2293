import styled from '@emotion/styled';
import { awaySide, describeStep, homeSide, playerNames, type LogRow, type PlayTone, type StepWords } from '@rosinbook/shared/game';
import { radius, toneColors } from '@rosinbook/shared/theme';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { centered, CJK, color, font, rem } from '../../styles/theme';
import { Muted, Rows } from '../common';

const BADGE_COLORS: Record<PlayTone, { text: string; fill: string }> = {
    hit: toneColors(color, 'hit'),
    out: toneColors(color, 'out'),
    error: toneColors(color, 'warning'),
    onBase: toneColors(color, 'primary'),
    note: { text: color.muted, fill: color.background },
};

// Takes plain words, so that a pitch redraws one row and not the whole game's.
const Play = memo(function Play({ badge, tone, title, detail, score }: StepWords & { score?: string }): ReactElement {
    return (
        <li>
            <Badge aria-hidden style={{ color: BADGE_COLORS[tone].text, background: BADGE_COLORS[tone].fill }}>
                {badge}
            </Badge>
            <Words>
                <strong>{title}</strong>
                <Muted>{detail}</Muted>
            </Words>
            {score && <Score>{score}</Score>}
        </li>
    );
});

/** Rows of the log, newest first. */
export function Plays({ game: { now }, rows }: { game: GameView; rows: LogRow[] }): ReactElement {
    const { t } = useTranslation();
    const nameOf = playerNames(now, t);
    return (
        <Rows>
            {[...rows].reverse().map(({ step, score }) => (
                <Play
                    key={step.id}
                    {...describeStep(step, t, nameOf)}
                    score={score && `${score[awaySide(now.homeAway)]}–${score[homeSide(now.homeAway)]}`}
                />
            ))}
        </Rows>
    );
}

const Badge = styled.span({
    ...centered,
    ...font.figure,
    flex: 'none',
    width: rem(42),
    height: rem(42),
    margin: '2px 0',
    borderRadius: radius.md,
    fontSize: rem(17),
    whiteSpace: 'nowrap',
    [CJK]: { fontSize: rem(13) },
});
const Words = styled.div({ flex: 1, fontSize: rem(17) });
const Score = styled.span({ ...font.figure, flex: 'none', fontSize: rem(22) });
