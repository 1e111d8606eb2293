import type { GameSummary } from '@rosinbook/shared/game';
import { formatAverage, teamRecord } from '@rosinbook/shared/stats';
import { radius, space, toneColors } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../styles/theme';
import { AppText, Card, Hairline, SectionLabel } from '../common';
import { Figures } from './Figures';
import { RESULT_TONES } from './gameWords';

const signed = (number: number): string => (number > 0 ? `+${number}` : String(number).replace('-', '−'));

function Form({ games }: { games: GameSummary[] }): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    return (
        <View style={styles.form}>
            <SectionLabel>{t('stats.lastFive')}</SectionLabel>
            <View
                accessible
                role="img"
                aria-label={games.map(({ result }) => t(`baseball.result.${result}`)).join(', ')}
                style={styles.chips}
            >
                {games.map(({ id, result }) => (
                    <View key={id} style={[styles.chip, { backgroundColor: toneColors(palette, RESULT_TONES[result]).fill }]}>
                        <AppText variant="label" color={RESULT_TONES[result]} maxFontSizeMultiplier={1.3}>
                            {t(`baseball.resultShort.${result}`)}
                        </AppText>
                    </View>
                ))}
            </View>
        </View>
    );
}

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
                <Form games={form} />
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
    chip: { width: 28, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
});
