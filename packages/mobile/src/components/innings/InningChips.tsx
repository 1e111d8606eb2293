import { inningName } from '@rosinbook/shared/game';
import { space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { Chip } from '../common';

export const INNING_CHIPS_HEIGHT = TOUCH_TARGET + space.sm;

interface Props {
    inningNumbers: readonly number[];
    value: number;
    onChange: (inningNumber: number) => void;
}

/** When `chipCount` chips overflow `rowWidth`, the last visible one is cut in half, which shows that the row scrolls. */
function getChipWidth(rowWidth: number, chipCount: number): number {
    const fittedWidth = (rowWidth - 2 * space.md + space.xs) / chipCount - space.xs;
    if (fittedWidth >= TOUCH_TARGET) return fittedWidth;
    const visibleCount = Math.floor((rowWidth - space.md) / (TOUCH_TARGET + space.xs) - 0.5) + 0.5;
    return (rowWidth - space.md) / visibleCount - space.xs;
}

/** Selects the inning that the diamond shows. */
export function InningChips({ inningNumbers, value, onChange }: Props): ReactElement {
    const { t } = useTranslation();
    const [size, onLayout] = useMeasuredSize();
    const width = size ? getChipWidth(size.width, inningNumbers.length) : TOUCH_TARGET;
    return (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} onLayout={onLayout} style={styles.scroller}>
            <View role="radiogroup" aria-label={t('innings.inning')} style={styles.chips}>
                {inningNumbers.map((number) => (
                    <Chip
                        key={number}
                        exclusive
                        label={inningName(number, t)}
                        accessibilityLabel={t('innings.inningNumber', { number })}
                        selected={number === value}
                        onPress={() => onChange(number)}
                        style={[styles.chip, { width }]}
                    />
                ))}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
    chips: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.md, paddingTop: space.sm },
    chip: { paddingHorizontal: 0 },
});
