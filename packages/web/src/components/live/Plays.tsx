import styled from '@emotion/styled';
import { awaySide, describeStep, homeSide, playerNames, type LogRow, type PlayTone } from '@rosinbook/shared/game';
import { radius, toneColors } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { centered, color, font, rem } from '../../styles/theme';
import { Muted, Rows } from '../common';

const BADGE_COLORS: Record<PlayTone, { text: string; fill: string }> = {
    hit: toneColors(color, 'hit'),
    out: toneColors(color, 'out'),
    error: toneColors(color, 'warning'),
    onBase: toneColors(color, 'primary'),
    note: { text: color.muted, fill: color.background },
};

/** Rows of the log, newest first. */
export function Plays({ game: { now }, rows }: { game: GameView; rows: LogRow[] }): ReactElement {
    const { t } = useTranslation();
    const nameOf = playerNames(now, t);
    return (
        <Rows>
            {[...rows].reverse().map(({ step, score }) => {
                const { badge, tone, title, detail } = describeStep(step, t, nameOf);
                return (
                    <li key={step.id}>
                        <Badge aria-hidden style={{ color: BADGE_COLORS[tone].text, background: BADGE_COLORS[tone].fill }}>
                            {badge}
                        </Badge>
                        <Words>
                            <strong>{title}</strong>
                            <Muted>{detail}</Muted>
                        </Words>
                        {score && <Score>{`${score[awaySide(now.homeAway)]}–${score[homeSide(now.homeAway)]}`}</Score>}
                    </li>
                );
            })}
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
    '&:lang(ko), &:lang(ja), &:lang(zh)': { fontSize: rem(13) },
});
const Words = styled.div({ flex: 1, fontSize: rem(17) });
const Score = styled.span({ ...font.figure, flex: 'none', fontSize: rem(22) });
