import styled from '@emotion/styled';
import { radius, space } from '@rosinbook/shared/theme';
import { color, media } from '../../styles/theme';

export const Card = styled.div({ background: color.surface, border: `1px solid ${color.hairline}`, borderRadius: radius.md });

export const Stack = styled.div({ display: 'flex', flexDirection: 'column', gap: space.md });

/** Two children: one above the other on a phone, side by side on anything wider. */
export const Columns = styled(Stack)<{ firstShare?: number }>(({ firstShare = 1 }) => ({
    [media.wide]: { display: 'grid', gridTemplateColumns: `${firstShare}fr 1fr`, alignItems: 'start', gap: space.lg },
    [media.desktop]: { gap: space.xl },
}));

export const Rows = styled(Card.withComponent('ol'))({
    overflow: 'hidden',
    '& > li': { display: 'flex', alignItems: 'center', gap: space.md, minHeight: 56, padding: `${space.sm}px ${space.md}px` },
    '& > li + li': { borderTop: `1px solid ${color.hairline}` },
});
