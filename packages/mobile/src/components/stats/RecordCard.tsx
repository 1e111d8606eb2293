import type { GameSummary } from '@rosinbook/shared/game';
import { formatAverage, teamRecord } from '@rosinbook/shared/stats';
import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Hairline, SectionLabel } from '../common';
import { ResultChip } from '../games/ResultChip';
import { Figures } from './Figures';

const signed = (number: number): string => (number > 0 ? `+${number}` : String(number).replace('-', '−'));

export function RecordCard({ games }: { games: readonly GameSummary[] }): ReactElement {
    const { t } = useTranslation();
    const { wins, losses, ties, winRate, runs, form } = teamRecord(games);
    return (
        <Card>
            <View style={styles.top}>
                <View>
                    <View accessible role="group" aria-label={t('stats.record', { wins, losses, ties })}>
                        <AppText variant="score" maxFontSizeMultiplier={1.2}>
                            {(ties > 0 ? [wins, losses, ties] : [wins, losses]).join('–')}
                        </AppText>
                    </View>
                    <AppText variant="caption" color="muted">
                        {t('stats.winRate', { rate: formatAverage(winRate) })}
                    </AppText>
                </View>
                <View style={styles.form}>
                    <SectionLabel>{t('stats.lastFive')}</SectionLabel>
                    <View style={styles.chips}>
                        {form.map(({ id, result }) => (
                            <ResultChip key={id} result={result} />
                        ))}
                    </View>
                </View>
            </View>
            <Hairline />
            <Figures
                figures={[
                    { label: t('stats.runsFor'), text: String(runs.us) },
                    { label: t('stats.runsAgainst'), text: String(runs.them) },
                    { label: t('stats.difference'), text: signed(runs.us - runs.them) },
                ]}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
    form: { gap: space.xs },
    chips: { flexDirection: 'row', gap: 3 },
});
