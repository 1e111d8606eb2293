import styled from '@emotion/styled';
import type { Box, Point } from '@rosinbook/shared/field';
import type { GamePlayer } from '@rosinbook/shared/game';
import { brand, radius } from '@rosinbook/shared/theme';
import type { TokenColors } from '@rosinbook/shared/uniform';
import type { ReactElement } from 'react';
import { font, oneLine } from '../../styles/theme';
import { PlayerToken, Spoken } from '../common';

interface Props {
    view: Box;
    point: Point;
    /** The place and the player, in words. */
    label: string;
    name: string;
    player?: GamePlayer;
    colors: TokenColors;
    /** A position's code. */
    tag?: string;
    /** In field units. */
    size: { disc: number; text: number; label: number };
}

/** A player on the ballpark. Keyed by player, it glides when the player moves. */
export function FieldMark({ view, point, label, name, player, colors, tag, size }: Props): ReactElement {
    const units = (length: number): string => `${(100 * length) / view.width}cqw`;
    const left = units(point.x - view.x);
    const top = units(point.y - view.y - size.disc / 2);
    const isOnlyANumber = !player?.name && player?.number !== undefined;
    return (
        <Place style={{ left, top, width: units(size.label), fontSize: `min(${units(size.text)}, 1.125rem)` }}>
            <Spoken>{label}</Spoken>
            <Drawing aria-hidden>
                <PlayerToken number={player?.number} colors={colors} size={units(size.disc)} onField />
                {tag && <Tag style={{ marginLeft: units(size.disc * 0.3) }}>{tag}</Tag>}
                {!isOnlyANumber && <Name>{name}</Name>}
            </Drawing>
        </Place>
    );
}

const Place = styled.li({ position: 'absolute', transform: 'translateX(-50%)', transition: 'left 0.5s, top 0.5s' });
const Drawing = styled.div({ display: 'flex', flexDirection: 'column', alignItems: 'center' });
const Tag = styled.span({
    ...font.figure,
    position: 'absolute',
    top: '-0.25em',
    left: '50%',
    padding: '0 0.35em',
    borderRadius: radius.pill,
    fontSize: '0.9em',
    color: brand.navy,
    background: brand.chalk,
});
const Name = styled.span({
    ...oneLine,
    maxWidth: '100%',
    marginTop: '-0.2em',
    padding: '0 0.4em',
    borderRadius: '0.4em',
    fontWeight: 600,
    lineHeight: 1.42,
    color: brand.onNavy,
    background: brand.navy,
});
