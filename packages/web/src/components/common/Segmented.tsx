import styled from '@emotion/styled';
import { radius, space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { color, oneLine, rem } from '../../styles/theme';
import { Card } from './layout';

interface Props<Value> {
    label: string;
    options: readonly Value[];
    labelOf: (option: Value) => string;
    value: Value;
    onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({ label, options, labelOf, value, onChange }: Props<Value>): ReactElement {
    return (
        <Track role="group" aria-label={label}>
            {options.map((option) => (
                <Segment key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
                    {labelOf(option)}
                </Segment>
            ))}
        </Track>
    );
}

const Track = styled(Card)({ display: 'flex', borderRadius: radius.pill });
const Segment = styled.button({
    ...oneLine,
    flex: 1,
    minHeight: TOUCH_TARGET,
    padding: `0 ${space.sm}px`,
    border: `3px solid ${color.surface}`,
    borderRadius: radius.pill,
    fontSize: rem(15),
    fontWeight: 600,
    color: color.muted,
    '&[aria-pressed=true]': { color: color.onPrimary, background: color.primary, backgroundClip: 'padding-box' },
});
