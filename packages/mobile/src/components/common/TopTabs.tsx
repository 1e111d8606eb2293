import { brand, space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import type { ChoiceProps } from './Chip';
import { NARROW_MAX_WIDTH } from './ScrollBody';
import { Touchable } from './Touchable';

/** Tabs on the app bar. */
export function TopTabs<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
    return (
        <View role="tablist" aria-label={label} style={styles.tabs}>
            {options.map((option) => {
                const selected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={selected}
                        onPress={() => onChange(option.value)}
                        style={[styles.tab, selected && styles.selected]}
                    >
                        <AppText
                            variant="bodyStrong"
                            color={selected ? 'onNavy' : 'onNavyMuted'}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.2}
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    tabs: { flexDirection: 'row', width: '100%', maxWidth: NARROW_MAX_WIDTH, alignSelf: 'center' },
    tab: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: space.xs,
        alignItems: 'center',
        justifyContent: 'center',
        borderBottomWidth: 3,
        borderBottomColor: 'transparent',
    },
    selected: { borderBottomColor: brand.accent },
});
