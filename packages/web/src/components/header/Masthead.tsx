import styled from '@emotion/styled';
import { brand, LOGO_PATHS, space } from '@rosinbook/shared/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { font, GUTTER, MASTHEAD_HEIGHT, media } from '../../styles/theme';
import { LanguageSwitch } from './LanguageSwitch';

export function Masthead({ children }: PropsWithChildren): ReactElement {
    return (
        <Bar>
            <Wordmark translate="no">
                <svg width="1.3em" height="1.3em" viewBox="0 0 100 100" aria-hidden>
                    <path d={LOGO_PATHS.join('')} fill={brand.accent} fillRule="evenodd" />
                </svg>
                Rosinbook
            </Wordmark>
            {children}
            <LanguageSwitch />
        </Bar>
    );
}

const Bar = styled.div({
    display: 'flex',
    alignItems: 'center',
    gap: space.sm,
    minHeight: MASTHEAD_HEIGHT,
    padding: `0 ${GUTTER}`,
    color: brand.onNavy,
    background: brand.navy,
});
const Wordmark = styled.p({
    ...font.figure,
    display: 'flex',
    alignItems: 'center',
    flex: '1 0 auto',
    gap: '0.25em',
    fontSize: 22,
    letterSpacing: '0.02em',
    textTransform: 'uppercase',
    [media.tiny]: { fontSize: 18 },
});
