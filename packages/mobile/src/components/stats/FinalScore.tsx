import type { GameSummary } from '@rosinbook/shared/game';
import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common';
import { ResultChip } from '../games/ResultChip';

export function FinalScore({ game: { result, us, them } }: { game: GameSummary }): ReactElement {
    return (
        <View style={styles.row}>
            <ResultChip result={result} />
            <AppText variant="figure" maxFontSizeMultiplier={1.2} style={styles.score}>{`${us.runs}–${them.runs}`}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: space.sm }, score: { minWidth: 46 } });
