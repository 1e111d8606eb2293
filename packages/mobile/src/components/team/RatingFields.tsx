import Slider from '@react-native-community/slider';
import { MAX_RATING, overallRating, RATING_KEYS, type RatingKey } from '@rosinbook/shared/roster';
import { TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../styles/theme';
import { AppText, Badge, Card, Stepper } from '../common';
import type { PlayerFieldsProps } from './playerForm';

function RatingField({ control, name }: PlayerFieldsProps & { name: RatingKey }): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    const { value, onChange } = useController({ control, name }).field;
    const label = t(`baseball.rating.${name}`);
    return (
        <View style={styles.row}>
            <AppText variant="label" style={styles.label}>
                {label}
            </AppText>
            {/* The stepper is the way in for a keyboard or a screen reader. */}
            <View aria-hidden style={styles.track}>
                <Slider
                    value={value}
                    maximumValue={MAX_RATING}
                    step={1}
                    tapToSeek
                    onValueChange={(rating) => onChange(Math.round(rating))}
                    minimumTrackTintColor={palette.primary}
                    maximumTrackTintColor={palette.outline}
                    thumbTintColor={palette.primary}
                    style={styles.slider}
                />
            </View>
            <Stepper name={label} value={value} min={0} max={MAX_RATING} onChange={onChange} />
        </View>
    );
}

export function RatingFields({ control }: PlayerFieldsProps): ReactElement {
    const { t } = useTranslation();
    const overall = useWatch({ control, compute: overallRating });
    return (
        <Card title={t('team.form.ratings')} aside={<Badge tone="warning" label={t('team.form.overall', { overall })} />}>
            <View>
                {RATING_KEYS.map((name) => (
                    <RatingField key={name} control={control} name={name} />
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    label: { minWidth: 68 },
    track: { flex: 1 },
    slider: { height: TOUCH_TARGET },
});
