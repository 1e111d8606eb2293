import { brand, radius, space } from '@rosinbook/shared/theme';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { fonts } from '../../styles/fonts';

interface Count {
    balls: number;
    strikes: number;
    outs: number;
}

/** A ballpark's lamps, whose letters are B, S and O in every language. */
export const CountLamps = memo(function CountLamps({ balls, strikes, outs }: Count): ReactElement {
    const { t } = useTranslation();
    return (
        <View accessible role="img" testID="count" aria-label={t('live.count', { balls, strikes, outs })}>
            <Lamps letter="B" lit={balls} of={3} color={brand.ballLamp} />
            <Lamps letter="S" lit={strikes} of={2} color={brand.accent} />
            <Lamps letter="O" lit={outs} of={2} color={brand.outLamp} />
        </View>
    );
});

const Lamps = memo(function Lamps({ letter, lit, of, color }: { letter: string; lit: number; of: number; color: string }) {
    return (
        <View style={styles.row}>
            <Text allowFontScaling={false} style={styles.letter}>
                {letter}
            </Text>
            {Array.from({ length: of }, (_, index) => (
                <View key={index} style={[styles.lamp, index < lit && { backgroundColor: color }]} />
            ))}
        </View>
    );
});

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    letter: { width: 9, fontFamily: fonts.figure, fontSize: 13, lineHeight: 14, color: brand.chalk },
    lamp: { width: 11, height: 11, borderRadius: radius.pill, backgroundColor: brand.lampOff },
});
