import { radius, space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** A chip's style in a `ChipRow` of five equal columns. */
export const FIVE_COLUMN_CHIP_STYLE: ViewStyle = { width: '17.5%', paddingHorizontal: 0 };

interface ChipProps {
    label: string;
    onPress: () => void;
    /** Leave out for a chip that is a plain action. */
    selected?: boolean;
    /** One of a set where only one can be selected. */
    exclusive?: boolean;
    icon?: IconName;
    disabled?: boolean;
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

export function Chip({ label, onPress, selected, exclusive, icon, disabled, accessibilityLabel, style }: ChipProps): ReactElement {
    const styles = useStyles();
    const color = selected ? 'primary' : 'text';
    const choiceRole = exclusive ? 'radio' : 'checkbox';
    return (
        <Touchable
            role={selected === undefined ? 'button' : choiceRole}
            aria-checked={selected}
            aria-label={accessibilityLabel ?? label}
            disabled={disabled}
            onPress={() => onPress()}
            style={[styles.chip, selected && styles.selected, style]}
        >
            {selected && <View style={styles.ring} />}
            {icon && <Icon name={icon} size={18} color={color} />}
            <AppText variant="label" color={color} align="center" maxFontSizeMultiplier={1.3} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

export function ChipRow({ label, exclusive, children }: PropsWithChildren<{ label: string; exclusive?: boolean }>): ReactElement {
    return (
        <View role={exclusive ? 'radiogroup' : 'group'} aria-label={label} style={useStyles().row}>
            {children}
        </View>
    );
}

export interface Option<Value> {
    value: Value;
    label: string;
    accessibilityLabel?: string;
}

export interface ChoiceProps<Value> {
    /** Names the group for a screen reader. */
    label: string;
    options: readonly Option<Value>[];
    value: Value | undefined;
    onChange: (value: Value) => void;
}

interface ChoiceChipsProps<Value> extends ChoiceProps<Value> {
    chipStyle?: StyleProp<ViewStyle>;
}

export function ChoiceChips<Value extends string | number>({
    label,
    options,
    value,
    onChange,
    chipStyle,
}: ChoiceChipsProps<Value>): ReactElement {
    return (
        <ChipRow label={label} exclusive>
            {options.map((option) => (
                <Chip
                    key={option.value}
                    exclusive
                    label={option.label}
                    accessibilityLabel={option.accessibilityLabel}
                    selected={option.value === value}
                    onPress={() => onChange(option.value)}
                    style={chipStyle}
                />
            ))}
        </ChipRow>
    );
}

const useStyles = makeStyles((palette) => ({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    chip: {
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        paddingHorizontal: space.md,
        borderRadius: radius.sm,
        borderWidth: 1,
        borderColor: palette.hairline,
        backgroundColor: palette.surface,
    },
    selected: { backgroundColor: palette.primaryTint, borderColor: palette.primary },
    // A heavier edge marks the choice without colour, and without moving its neighbours.
    ring: { position: 'absolute', inset: 0, borderRadius: radius.sm - 1, borderWidth: 1, borderColor: palette.primary },
    label: { flexShrink: 1 },
}));
