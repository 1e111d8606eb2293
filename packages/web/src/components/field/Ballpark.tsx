import styled from '@emotion/styled';
import { BALLPARK, type Box } from '@rosinbook/shared/field';
import { brand, radius } from '@rosinbook/shared/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { centered, media } from '../../styles/theme';

const SHAPES = BALLPARK.map((shape, layer) => <path key={layer} {...shape} />);

interface Props {
    view: Box;
    label: string;
    /** The height of what stands above it on a wide screen, where it takes only the rest of the window. */
    headroom: number;
}

/** Its children are `FieldMark`s, which screen readers meet as a list. Spare room shows more of the park. */
export function Ballpark({ view, label, headroom, children }: PropsWithChildren<Props>): ReactElement {
    return (
        <Frame>
            <Stage fitted={`max(320px, (100vh - ${headroom}px) * ${view.width / view.height})`}>
                <svg viewBox={`${view.x} ${view.y} ${view.width} ${view.height}`} aria-hidden>
                    {SHAPES}
                </svg>
                <ul aria-label={label}>{children}</ul>
            </Stage>
        </Frame>
    );
}

const Frame = styled.div({ ...centered, width: '100%', overflow: 'hidden', borderRadius: radius.md, background: brand.surround });
const Stage = styled.div<{ fitted: string }>(({ fitted }) => ({
    position: 'relative',
    width: '100%',
    containerType: 'inline-size',
    '& > svg': { display: 'block', overflow: 'visible' },
    [media.wide]: { maxWidth: fitted },
}));
