import { radius, space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './Chip';
import { Touchable } from './Touchable';

export function Segmented<Value extends string | number>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map((option, index) => {
                const selected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={selected}
                        aria-label={option.accessibilityLabel ?? option.label}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, index > 0 && styles.divided, selected && styles.selected]}
                    >
                        <AppText
                            variant="label"
                            color={selected ? 'onPrimary' : 'text'}
                            align="center"
                            numberOfLines={2}
                            maxFontSizeMultiplier={1.3}
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles((palette) => ({
    group: {
        flexDirection: 'row',
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: palette.hairline,
        backgroundColor: palette.surface,
        overflow: 'hidden',
    },
    segment: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.xs },
    divided: { borderLeftWidth: 1, borderLeftColor: palette.hairline },
    selected: { backgroundColor: palette.primary },
}));
