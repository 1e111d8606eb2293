import { fieldingRange, FORMATION_POINTS, STANDS } from '@rosinbook/shared/field';
import { FIELD_POSITIONS } from '@rosinbook/shared/roster';
import { brand, radius, space, TOUCH_TARGET, withAlpha } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { AppText, Icon, Touchable } from '../common';
import { holderOf, type Defense } from './defense';
import { FieldLayer, type FieldLayerProps } from './FieldLayer';
import { Gliding } from './Gliding';

/** Dims the park and lights each fielder's range, so that the gaps stay dark. */
export function Coverage({ defense, ...layer }: FieldLayerProps & { defense: Defense }): ReactElement {
    const { frame } = layer;
    return (
        <View style={styles.shade}>
            {FIELD_POSITIONS.map((position) => {
                const player = holderOf(defense, position);
                if (!player) return null;
                const range = fieldingRange(position, player) * frame.scale;
                return (
                    <Gliding
                        key={position}
                        testID={`range-${position}`}
                        frame={frame}
                        to={FORMATION_POINTS[defense.formation][position]}
                        style={[styles.range, { left: -range, top: -range, width: 2 * range, height: 2 * range }]}
                    />
                );
            })}
            <FieldLayer {...layer}>
                <Path {...STANDS} />
            </FieldLayer>
        </View>
    );
}

export function CoverageSwitch({ value, onChange }: { value: boolean; onChange: (value: boolean) => void }): ReactElement {
    const { t } = useTranslation();
    const label = t('lineup.field.coverage');
    return (
        <Touchable role="switch" aria-checked={value} aria-label={label} onPress={() => onChange(!value)} style={styles.switch}>
            <Icon name={value ? 'toggle-switch' : 'toggle-switch-off-outline'} size={40} color={value ? 'accent' : 'chalk'} />
            <AppText variant="small" color="chalk" maxFontSizeMultiplier={1.2} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    shade: { position: 'absolute', inset: 0, backgroundColor: withAlpha(brand.navyDeep, 0.42), pointerEvents: 'none' },
    range: {
        position: 'absolute',
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: withAlpha(brand.chalk, 0.7),
        backgroundColor: withAlpha(brand.chalk, 0.28),
    },
    switch: { position: 'absolute', left: space.md, bottom: space.sm, minWidth: TOUCH_TARGET, alignItems: 'center' },
    label: { marginTop: -space.sm },
});
