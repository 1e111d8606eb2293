import styled from '@emotion/styled';
import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { centered, color, rem } from '../../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';

interface Props {
    icon: string;
    title: string;
    text: string;
    heading?: 'h1' | 'h2';
    action?: { label: string; onClick: () => void };
}

export function EmptyView({ icon, title, text, heading, action }: Props): ReactElement {
    return (
        <Frame>
            <Picture>
                <Icon path={icon} size={44} />
            </Picture>
            <Title as={heading}>{title}</Title>
            <Text>{text}</Text>
            {action && <Button onClick={action.onClick}>{action.label}</Button>}
        </Frame>
    );
}

const Frame = styled.div({
    ...centered,
    flexDirection: 'column',
    gap: space.sm,
    padding: `${space.xl}px ${space.lg}px`,
    textAlign: 'center',
});
const Picture = styled.div({
    ...centered,
    width: 88,
    height: 88,
    marginBottom: space.sm,
    borderRadius: '50%',
    color: color.primary,
    background: color.primaryTint,
});
const Title = styled.h2({ maxWidth: '100%', fontSize: rem(22) });
const Text = styled.p({
    maxWidth: `min(100%, ${rem(360)})`,
    marginBottom: space.sm,
    fontSize: rem(17),
    lineHeight: 1.4,
    color: color.muted,
});
