import styled from '@emotion/styled';
import { mdiAccount } from '@mdi/js';
import { brand } from '@rosinbook/shared/theme';
import type { TokenColors } from '@rosinbook/shared/uniform';
import type { ReactElement } from 'react';
import { centered, font } from '../../styles/theme';
import { Icon } from './Icon';

interface Props {
    number?: number;
    colors: TokenColors;
    /** Any CSS length. */
    size: string;
    /** A white ring, to stand out on grass. */
    onField?: boolean;
}

export function PlayerToken({ number, colors, size, onField }: Props): ReactElement {
    const border = onField ? `0.11em solid ${brand.white}` : `1px solid ${brand.tokenEdge}`;
    return (
        <Disc style={{ fontSize: `calc(${size} / 2)`, color: colors.text, background: colors.fill, border }}>
            {number ?? <Icon path={mdiAccount} size="1.25em" />}
        </Disc>
    );
}

const Disc = styled.span({
    ...centered,
    ...font.figure,
    flex: 'none',
    width: '2em',
    height: '2em',
    paddingBottom: '0.05em',
    borderRadius: '50%',
    lineHeight: 1,
});
