import type { BatterKey, ScoringKey } from '@rosinbook/shared/game';
import { radius, toneColors, type Tone } from '@rosinbook/shared/theme';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { fonts } from '../../styles/fonts';
import { makeStyles, usePalette } from '../../styles/theme';
import { Icon, Touchable, type IconName } from '../common';
import { CELL_INSET, computeKeyFontSizes } from './liveLayout';

export type PadKey = ScoringKey | 'sub' | 'more';

/** A key with no tone is solid. */
const PLAY_ROWS: [BatterKey, Tone?][][] = [
    [['ball'], ['strike'], ['foul']],
    [
        ['single', 'hit'],
        ['double', 'hit'],
        ['triple', 'hit'],
        ['homeRun', 'hit'],
    ],
    [
        ['walk', 'primary'],
        ['strikeout', 'out'],
        ['out', 'out'],
        ['error', 'warning'],
    ],
];

const TOOL_ROW: [PadKey, IconName][] = [
    ['run', 'home-plus-outline'],
    ['rbi', 'plus-circle-outline'],
    ['sub', 'swap-horizontal'],
    ['endHalf', 'skip-next-outline'],
    ['more', 'dots-horizontal'],
];

interface Props {
    width: number;
    keyHeight: number;
    onKey: (key: PadKey) => void;
}

export const Keypad = memo(function Keypad({ width, keyHeight, onKey }: Props): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const palette = usePalette();
    const { fontScale } = useWindowDimensions();
    const labelOf = (key: PadKey): string => t(`live.keys.${key}`);

    const { playFontSize, toolFontSize } = computeKeyFontSizes({ width, keyHeight }, fontScale, {
        playRows: PLAY_ROWS.map((row) => row.map(([key]) => labelOf(key))),
        toolRow: TOOL_ROW.map(([key]) => labelOf(key)),
    });

    return (
        <View role="group" aria-label={t('live.keys.title')} style={styles.pad}>
            {PLAY_ROWS.map((keys, row) => (
                <View key={row} style={[styles.row, { height: keyHeight }]}>
                    {keys.map(([key, tone]) => {
                        const { text, fill } = tone
                            ? toneColors(palette, tone)
                            : { text: palette.onPrimary, fill: palette.primary };
                        return (
                            <Touchable key={key} testID={`key-${key}`} onPress={() => onKey(key)} style={styles.cell}>
                                <View style={[styles.key, { backgroundColor: fill }]}>
                                    <KeyLabel text={labelOf(key)} size={playFontSize} color={text} />
                                </View>
                            </Touchable>
                        );
                    })}
                </View>
            ))}
            <View style={[styles.row, { height: keyHeight }]}>
                {TOOL_ROW.map(([key, icon]) => (
                    <Touchable
                        key={key}
                        testID={`key-${key}`}
                        aria-label={labelOf(key)}
                        onPress={() => onKey(key)}
                        style={styles.cell}
                    >
                        <View style={[styles.key, styles.tool]}>
                            <Icon name={icon} size={clamp(Math.round(keyHeight * 0.38), 18, 28)} />
                            <KeyLabel text={labelOf(key)} size={toolFontSize} color={palette.text} />
                        </View>
                    </Touchable>
                ))}
            </View>
        </View>
    );
});

function KeyLabel({ text, size, color }: { text: string; size: number; color: string }): ReactElement {
    return (
        <Text
            allowFontScaling={false}
            selectable={false}
            numberOfLines={1}
            style={{ fontFamily: fonts.strong, fontSize: size, lineHeight: Math.ceil(size * 1.25), color }}
        >
            {text}
        </Text>
    );
}

const useStyles = makeStyles((palette) => ({
    pad: { margin: -CELL_INSET },
    row: { flexDirection: 'row' },
    cell: { flex: 1, padding: CELL_INSET },
    key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
    tool: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.hairline },
}));
