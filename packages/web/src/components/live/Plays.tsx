import styled from '@emotion/styled';
import { awaySide, describeStep, homeSide, playerNames, type LogRow, type StepWords } from '@rosinbook/shared/game';
import { BADGE_TONES } from '@rosinbook/shared/scoreboard';
import { radius, toneColors } from '@rosinbook/shared/theme';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { centered, CJK, color, font, rem } from '../../styles/theme';
import { Muted, Rows } from '../common';

// The props are strings, so that memo re-renders only the row that an entry changes.
const Play = memo(function Play({ badge, tone, title, detail, score }: StepWords & { score?: string }): ReactElement {
    const badgeTone = BADGE_TONES[tone];
    const { text, fill } = badgeTone ? toneColors(color, badgeTone) : { text: color.muted, fill: color.background };
    return (
        <li>
            <Badge aria-hidden style={{ color: text, background: fill }}>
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
