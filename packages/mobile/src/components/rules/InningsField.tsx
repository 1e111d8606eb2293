import { MAX_INNINGS } from '@rosinbook/shared/game';
import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Labelled, Segmented, Stepper } from '../common';

const USUAL_INNINGS = [6, 7, 9];

export function InningsField({ value, onChange }: { value: number; onChange: (innings: number) => void }): ReactElement {
    const { t } = useTranslation();
    const label = t('rules.innings');
    const options = USUAL_INNINGS.map((count) => ({
        value: count,
        label: String(count),
        accessibilityLabel: t('rules.inningCount', { count }),
    }));
    return (
        <Labelled label={label}>
            <View style={styles.row}>
                <View style={styles.usual}>
                    <Segmented label={label} options={options} value={value} onChange={onChange} />
                </View>
                <Stepper name={label} value={value} min={1} max={MAX_INNINGS} onChange={onChange} />
            </View>
        </Labelled>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: space.sm }, usual: { flex: 1 } });
