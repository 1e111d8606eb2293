import styled from '@emotion/styled';
import { mdiBaseballBat } from '@mdi/js';
import { halfName } from '@rosinbook/shared/game';
import { space } from '@rosinbook/shared/theme';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { usePlayerNames } from '../../hooks/usePlayerNames';
import { oneLine, rem } from '../../styles/theme';
import { Card, EmptyView, Muted, SectionLabel, Segmented, Stack } from '../common';
import { Plays } from './Plays';

const FILTERS = ['all', 'scoring'] as const;

/** The whole game, newest first. */
export const PlayByPlay = memo(function PlayByPlay({ game }: { game: GameView }): ReactElement {
    const { t } = useTranslation();
    const nameOf = usePlayerNames(game.now);
    const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
    const halves = game.log
        .map((half) => ({ ...half, rows: half.rows.filter(({ score }) => filter === 'all' || score) }))
        .filter(({ rows }) => rows.length > 0)
        .reverse();

    return (
        <Stack as="section" aria-label={t('spectator.plays.title')}>
            <Segmented
                label={t('spectator.plays.show')}
                options={FILTERS}
                labelOf={(option) => t(`spectator.plays.${option}.label`)}
                value={filter}
                onChange={setFilter}
            />
            {halves.map(({ inning, half, batting, rows }) => (
                <div key={`${half}${inning}`}>
                    <HalfHead>
                        <SectionLabel>{halfName({ inning, half }, t)}</SectionLabel>
                        <Team>{game.teams[batting].name}</Team>
                    </HalfHead>
                    <Plays game={game} rows={rows} nameOf={nameOf} />
                </div>
            ))}
            {halves.length === 0 && (
                <Card>
                    <EmptyView
                        icon={mdiBaseballBat}
                        title={t(`spectator.plays.${filter}.none`)}
                        text={t('spectator.plays.updates')}
                    />
                </Card>
            )}
        </Stack>
    );
});

const HalfHead = styled.div({
    display: 'flex',
    alignItems: 'baseline',
    gap: space.md,
    margin: `${space.xs}px ${space.xs}px ${space.sm}px`,
});
const Team = styled(Muted)({ ...oneLine, flex: 1, fontSize: rem(14), textAlign: 'right' });
