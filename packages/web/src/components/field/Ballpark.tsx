import styled from '@emotion/styled';
import { BALLPARK, type Box } from '@rosinbook/shared/field';
import { brand, radius } from '@rosinbook/shared/theme';
import type { PropsWithChildren, ReactElement } from 'react';

const SHAPES = BALLPARK.map((shape, layer) => <path key={layer} {...shape} />);

/** Its children are `FieldMark`s, which screen readers meet as a list named by `label`. */
export function Ballpark({ view, label, children }: PropsWithChildren<{ view: Box; label: string }>): ReactElement {
    return (
        <Frame>
            <svg viewBox={`${view.x} ${view.y} ${view.width} ${view.height}`} aria-hidden>
                {SHAPES}
            </svg>
            <ul aria-label={label}>{children}</ul>
        </Frame>
    );
}

const Frame = styled.div({
    position: 'relative',
    width: '100%',
    containerType: 'inline-size',
    overflow: 'hidden',
    display: 'grid',
    alignItems: 'center',
    borderRadius: radius.md,
    background: brand.surround,
    // Stretched taller than its view, it shows more of the park above and below.
    '& > svg': { width: '100%', overflow: 'visible' },
    '& > ul': { position: 'absolute', inset: 0 },
});
