import type { GameResult } from '@rosinbook/shared/game';
import { radius, toneColors, type Tone } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../styles/theme';
import { AppText } from '../common';

const TONES: Record<GameResult, Tone> = { W: 'hit', L: 'out', T: 'primary' };

export function ResultChip({ result }: { result: GameResult }): ReactElement {
    const { t } = useTranslation();
    const { fill } = toneColors(usePalette(), TONES[result]);
    return (
        <View accessible role="img" aria-label={t(`baseball.result.${result}`)} style={[styles.chip, { backgroundColor: fill }]}>
            <AppText variant="figure" color={TONES[result]} maxFontSizeMultiplier={1.2}>
                {t(`baseball.resultShort.${result}`)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    chip: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
});
