import styled from '@emotion/styled';
import { FIELDER_MARK, type Box, type Point } from '@rosinbook/shared/field';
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
    name?: string;
    number?: number;
    colors: TokenColors;
    /** A position's code. */
    tag?: string;
    /** The name's size, in field units. */
    textSize: number;
}

/** A player on the ballpark. Keyed by player, it glides when the player moves. */
export function FieldMark({ view, point, label, name, number, colors, tag, textSize }: Props): ReactElement {
    const units = (length: number): string => `${(100 * length) / view.width}cqw`;
    const { diameter } = FIELDER_MARK;
    const left = units(point.x - view.x);
    const top = `calc(50% + ${units(point.y - view.y - view.height / 2 - diameter / 2)})`;
    return (
        <Place style={{ left, top, fontSize: `min(${units(textSize)}, 1.125rem)` }}>
            <Spoken>{label}</Spoken>
            <Drawing aria-hidden>
                <PlayerToken number={number} colors={colors} size={units(diameter)} onField />
                {tag && <Tag style={{ marginLeft: units(diameter * 0.3) }}>{tag}</Tag>}
                {name && <Name>{name}</Name>}
            </Drawing>
        </Place>
    );
}

const Place = styled.li({ position: 'absolute', width: '6.2em', transform: 'translateX(-50%)', transition: 'left 0.5s, top 0.5s' });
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
