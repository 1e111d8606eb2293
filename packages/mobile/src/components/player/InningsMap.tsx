import { FIELDER_MARK, FORMATION_POINTS, frameField, toPixels } from '@rosinbook/shared/field';
import { FIELD_POSITIONS } from '@rosinbook/shared/roster';
import type { InningsLine } from '@rosinbook/shared/stats';
import { brand, radius, space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { AppText } from '../common';
import { Field } from '../field/Field';

const HEIGHT = 264;
const TAG_HEIGHT = 28;

/** A player's innings at each position, where that position stands. */
export function InningsMap({ line }: { line: InningsLine }): ReactElement | null {
    const { t } = useTranslation();
    const [size, onLayout] = useMeasuredSize();
    const played = FIELD_POSITIONS.filter((position) => line[position]);
    if (played.length === 0) return null;

    const frame = frameField('whole', size?.width ?? 0, HEIGHT);
    const width = 2 * FIELDER_MARK.labelWidth * frame.scale;
    const spoken = played.map((position) =>
        t('player.inningsAt', { position: t(`baseball.position.${position}`), count: line[position] })
    );
    return (
        <View accessible role="img" aria-label={spoken.join(', ')} onLayout={onLayout} style={styles.map}>
            {size && <Field view="whole" width={size.width} height={HEIGHT} />}
            {size &&
                played.map((position) => {
                    const { x, y } = toPixels(frame, FORMATION_POINTS.standard[position]);
                    return (
                        <View key={position} style={[styles.place, { width, left: x - width / 2, top: y - TAG_HEIGHT / 2 }]}>
                            <View style={styles.tag}>
                                <AppText variant="small" color="onNavy" allowFontScaling={false}>
                                    {position}
                                </AppText>
                                <AppText variant="figure" color="accent" allowFontScaling={false}>
                                    {line[position]}
                                </AppText>
                            </View>
                        </View>
                    );
                })}
        </View>
    );
}

const styles = StyleSheet.create({
    map: { height: HEIGHT, borderRadius: radius.sm, overflow: 'hidden', backgroundColor: brand.surround },
    place: { position: 'absolute', alignItems: 'center' },
    tag: {
        height: TAG_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.sm,
        borderRadius: radius.sm,
        backgroundColor: brand.navy,
    },
});
