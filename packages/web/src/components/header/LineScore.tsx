import styled from '@emotion/styled';
import { lineScore } from '@rosinbook/shared/game';
import { brand, radius, space } from '@rosinbook/shared/theme';
import { memo, useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { font, media, oneLine, rem } from '../../styles/theme';
import { Spoken } from '../common';

const TOTALS = [
    ['r', 'runs'],
    ['h', 'hits'],
    ['e', 'errors'],
] as const;

const pinnedAt = (column: number): CSSProperties => ({ right: `calc(${TOTALS.length - 1 - column} * var(--total-width))` });

/** Names and totals stay put while a long game's innings scroll between them. */
export const LineScore = memo(function LineScore({ game }: { game: GameView }): ReactElement {
    const { t } = useTranslation();
    const { rows, current } = lineScore(game);
    const playing = game.inPlay ? current : undefined;
    const scroller = useRef<HTMLDivElement>(null);

    useEffect(() => {
        const frame = scroller.current;
        const cell = frame?.querySelector<HTMLElement>('[aria-current=true]');
        if (frame && cell) frame.scrollTo(cell.offsetLeft - frame.clientWidth / 2, 0);
    }, [playing?.inning]);

    return (
        <Scroller ref={scroller} role="group" aria-label={t('spectator.lineScore')} tabIndex={0}>
            <table>
                <thead>
                    <tr>
                        <Team scope="col">
                            <Spoken>{t('spectator.team')}</Spoken>
                        </Team>
                        {rows[0].cells.map((_, index) => (
                            <th key={index} scope="col">
                                {index + 1}
                            </th>
                        ))}
                        {TOTALS.map(([head], column) => (
                            <Total as="th" key={head} scope="col" style={pinnedAt(column)}>
                                {t(`baseball.lineScore.${head}`)}
                            </Total>
                        ))}
                    </tr>
                </thead>
                <tbody>
                    {rows.map((row) => (
                        <tr key={row.side}>
                            <Team scope="row">{game.teams[row.side].shortName}</Team>
                            {row.cells.map((cell, index) => (
                                <Inning key={index} aria-current={playing?.side === row.side && playing.inning === index + 1}>
                                    {cell}
                                </Inning>
                            ))}
                            {TOTALS.map(([head, figure], column) => (
                                <Total key={head} style={pinnedAt(column)}>
                                    {row[figure]}
                                </Total>
                            ))}
                        </tr>
                    ))}
                </tbody>
            </table>
        </Scroller>
    );
});

const Scroller = styled.div({
    ...font.condensed,
    '--total-width': rem(26),
    position: 'relative',
    overflowX: 'auto',
    scrollbarWidth: 'thin',
    colorScheme: 'dark',
    borderRadius: radius.sm,
    fontSize: rem(18),
    lineHeight: 1.55,
    whiteSpace: 'nowrap',
    color: brand.chalk,
    background: brand.navyDeep,
    '&:focus-visible': { outlineColor: brand.accent },
    'thead th': { paddingTop: space.xs, fontSize: '0.72em', color: brand.onNavyMuted },
    'tbody tr + tr > *': { borderBottom: `${space.xs}px solid transparent` },
    [media.tiny]: { '--total-width': rem(22), fontSize: rem(16) },
    [media.desktop]: { '--total-width': rem(38), fontSize: rem(21) },
});
const Team = styled.th({
    ...oneLine,
    position: 'sticky',
    left: 0,
    width: '26%',
    minWidth: 68,
    maxWidth: 0,
    padding: `0 ${space.xs}px 0 0.6em`,
    fontSize: '0.9em',
    textAlign: 'left',
    background: brand.navyDeep,
});
const Inning = styled.td({
    minWidth: '1.1em',
    padding: '0 2px',
    '&[aria-current=true]': { borderRadius: radius.sm, color: brand.navy, background: `${brand.accent} padding-box` },
});
const Total = styled.td({
    position: 'sticky',
    width: 'var(--total-width)',
    minWidth: 'var(--total-width)',
    background: brand.navyRaised,
});
