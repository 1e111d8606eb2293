import styled from '@emotion/styled';
import { radius, space } from '@rosinbook/shared/theme';
import { centered, color } from '../../styles/theme';

export const Button = styled.button({
    ...centered,
    gap: space.sm,
    minHeight: 48,
    padding: `0 ${space.xl}px`,
    borderRadius: radius.pill,
    fontWeight: 600,
    textDecoration: 'none',
    color: color.onPrimary,
    background: color.primary,
});

export const LinkButton = Button.withComponent('a');
