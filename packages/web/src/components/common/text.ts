import styled from '@emotion/styled';
import { color, rem } from '../../styles/theme';

export const SectionLabel = styled.h2({
    fontSize: rem(13),
    letterSpacing: '0.06em',
    textTransform: 'uppercase',
    color: color.muted,
});

export const Muted = styled.p({ fontSize: rem(15), color: color.muted });

/** For screen readers alone. */
export const Spoken = styled.span({
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    clipPath: 'inset(50%)',
    whiteSpace: 'nowrap',
});
