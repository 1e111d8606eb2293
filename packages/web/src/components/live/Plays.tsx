import styled from '@emotion/styled';
import { awaySide, describeStep, homeSide, type LogRow, type NameOf, type Step } from '@rosinbook/shared/game';
import { BADGE_TONES } from '@rosinbook/shared/scoreboard';
import { radius, toneColors } from '@rosinbook/shared/theme';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { centered, CJK, color, font, rem } from '../../styles/theme';
import { Muted, Rows } from '../common';

// A step keeps its identity as the journal grows, so an entry translates and renders only its own row.
const Play = memo(function Play({ step, score, nameOf }: { step: Step; score?: string; nameOf: NameOf }): ReactElement {
    const { t } = useTranslation();
    const { badge, tone, title, detail } = describeStep(step, t, nameOf);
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
export function Plays({ game: { now }, rows, nameOf }: { game: GameView; rows: LogRow[]; nameOf: NameOf }): ReactElement {
    return (
        <Rows>
            {[...rows].reverse().map(({ step, score }) => (
                <Play
                    key={step.id}
                    step={step}
                    nameOf={nameOf}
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
