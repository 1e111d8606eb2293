import type { GameSummary } from '@rosinbook/shared/game';
import { FORM_LENGTH, formatAverage, teamRecord } from '@rosinbook/shared/stats';
import { radius, space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { AppText, Card, Hairline, SectionLabel } from '../common';
import { ResultChip } from '../games/ResultChip';
import { Figures } from './Figures';

/** Below this window width, the record and the recent results each take a full row. */
const MIN_TWO_COLUMN_WIDTH = 360;

const formatSigned = (value: number): string => (value > 0 ? `+${value}` : String(value).replace('-', '−'));

export function RecordCard({ games }: { games: readonly GameSummary[] }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const isNarrow = useWindowDimensions().width < MIN_TWO_COLUMN_WIDTH;
    const { wins, losses, ties, winRate, runs, form } = teamRecord(games);
    return (
        <Card>
            <View style={styles.top}>
                <View style={isNarrow && styles.fullRow}>
                    <View accessible role="group" aria-label={t('stats.record', { wins, losses, ties })}>
                        <AppText variant="score" maxFontSizeMultiplier={1.2}>
                            {(ties > 0 ? [wins, losses, ties] : [wins, losses]).join('–')}
                        </AppText>
                    </View>
                    <AppText variant="caption" color="muted" style={styles.winRate}>
                        {t('stats.winRate', { rate: formatAverage(winRate) })}
                    </AppText>
                </View>
                <View style={[styles.form, isNarrow && styles.fullRow]}>
                    <SectionLabel>{t('stats.lastFive')}</SectionLabel>
                    <View style={styles.chips}>
                        {form.map(({ id, result }) => (
                            <ResultChip key={id} result={result} />
                        ))}
                        {Array.from({ length: FORM_LENGTH - form.length }, (_, index) => (
                            <View key={index} style={styles.emptyChip} />
                        ))}
                    </View>
                </View>
            </View>
            <Hairline />
            <Figures
                figures={[
                    { label: t('stats.runsFor'), text: String(runs.us) },
                    { label: t('stats.runsAgainst'), text: String(runs.them) },
                    { label: t('stats.difference'), text: formatSigned(runs.us - runs.them) },
                ]}
            />
        </Card>
    );
}

const useStyles = makeStyles((palette) => ({
    top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
    fullRow: { width: '100%', flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.xs },
    winRate: { flexShrink: 1 },
    form: { gap: space.xs },
    chips: { flexDirection: 'row', gap: 3 },
    emptyChip: { width: 32, borderRadius: radius.sm, backgroundColor: palette.background },
}));
