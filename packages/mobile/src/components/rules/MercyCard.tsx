import { MAX_INNINGS, MAX_MERCY_RULES, MAX_RULE_RUNS, type MercyRule } from '@rosinbook/shared/game';
import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconButton, ListRow, Stepper, SwitchRow } from '../common';

const FIRST_MARGIN = { runs: 10, afterInning: 4 };
const USUAL_MARGINS = [FIRST_MARGIN, { runs: 15, afterInning: 3 }, { runs: 8, afterInning: 5 }];
const FIGURES = [
    { figure: 'runs', max: MAX_RULE_RUNS },
    { figure: 'afterInning', max: MAX_INNINGS },
] as const;

export function MercyCard({ margins, onChange }: { margins: MercyRule[]; onChange: (margins: MercyRule[]) => void }): ReactElement {
    const { t } = useTranslation();
    const next =
        USUAL_MARGINS.find((usual) => margins.every(({ afterInning }) => afterInning !== usual.afterInning)) ?? FIRST_MARGIN;
    const change = (index: number, changes: Partial<MercyRule>): void =>
        onChange(margins.map((margin, other) => (other === index ? { ...margin, ...changes } : margin)));

    return (
        <Card rows>
            <SwitchRow
                title={t('rules.mercy.title')}
                detail={t('rules.mercy.detail')}
                value={margins.length > 0}
                onChange={(on) => onChange(on ? [next] : [])}
            />
            {margins.map((margin, index) => (
                <View key={index} style={styles.margin}>
                    {FIGURES.map(({ figure, max }) => (
                        <View key={figure} style={styles.figure}>
                            <AppText variant="label" color="muted" align="center">
                                {t(`rules.mercy.${figure}`)}
                            </AppText>
                            <Stepper
                                name={t(`rules.mercy.${figure}`)}
                                value={margin[figure]}
                                min={1}
                                max={max}
                                onChange={(value) => change(index, { [figure]: value })}
                            />
                        </View>
                    ))}
                    <IconButton
                        icon="close"
                        label={t('rules.mercy.remove')}
                        onPress={() => onChange(margins.filter((_, other) => other !== index))}
                    />
                </View>
            ))}
            {margins.length > 0 && margins.length < MAX_MERCY_RULES && (
                <ListRow icon="plus" title={t('rules.mercy.add')} onPress={() => onChange([...margins, next])} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    margin: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: space.xs, paddingTop: space.sm },
    figure: { flex: 1, alignItems: 'center' },
});
