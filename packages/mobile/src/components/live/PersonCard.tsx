import { radius, space, type Tone } from '@rosinbook/shared/theme';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { fonts } from '../../styles/fonts';
import { makeStyles, usePalette } from '../../styles/theme';
import { AppText, Icon, Touchable } from '../common';

const THREE_LINES = 54;
const FOUR_LINES = 78;
const LARGE_FROM = 112;
const INSET_TRACK_MIN_HEIGHT = 96;

interface Props {
    testID: string;
    role: string;
    name: string;
    line: string;
    note?: string;
    /** Makes the note a warning, which a short card keeps in place of its heading. */
    tone?: Tone;
    /** Fills a bar along the foot, from 0 to 1. */
    share?: number;
    /** What a tap does. */
    hint: string;
    height: number;
    onPress: () => void;
}

/** The batter's or the pitcher's card. It shows as many lines as its height allows. */
export const PersonCard = memo(function PersonCard(props: Props): ReactElement {
    const { testID, role, name, line, note, tone, share, hint, height, onPress } = props;
    const styles = useStyles();
    const palette = usePalette();
    const { fontScale } = useWindowDimensions();
    const scale = clamp(Math.min(fontScale, height / THREE_LINES), 1, 1.2);
    const text = { numberOfLines: 1, maxFontSizeMultiplier: scale, selectable: false };
    const roomy = height >= FOUR_LINES * scale;
    const showsNote = note !== undefined && (roomy || tone !== undefined);
    const large = height >= LARGE_FROM * scale;
    const lineStyle = large ? styles.largeLine : styles.line;
    // Without free space under the text, the bar runs along the card's bottom edge.
    const hasInsetTrack = share !== undefined && !large && height >= INSET_TRACK_MIN_HEIGHT * scale;
    const warns = tone === 'warning' || tone === 'out';

    return (
        <Touchable
            testID={testID}
            accessibilityHint={hint}
            onPress={() => onPress()}
            style={[
                styles.card,
                large && styles.large,
                share !== undefined && styles.overTrack,
                hasInsetTrack && styles.overInsetTrack,
            ]}
        >
            {(roomy || !showsNote) && (
                <View style={styles.heading}>
                    <AppText variant="overline" color="muted" {...text} style={styles.role}>
                        {role}
                    </AppText>
                    <Icon name="swap-horizontal" size={14} color="muted" />
                </View>
            )}
            <AppText variant={large ? 'title' : 'heading'} {...text} style={!roomy && styles.tightName}>
                {name}
            </AppText>
            <AppText variant="caption" color="muted" {...text} style={lineStyle}>
                {line}
            </AppText>
            {showsNote && (
                <AppText variant="caption" color={warns ? tone : 'muted'} {...text} style={[lineStyle, warns && styles.warning]}>
                    {note}
                </AppText>
            )}
            {share !== undefined && (
                <View style={[styles.track, hasInsetTrack && styles.insetTrack]}>
                    <View style={{ flex: clamp(share, 0, 1), backgroundColor: tone === 'out' ? palette.out : palette.amber }} />
                </View>
            )}
        </Touchable>
    );
});

const useStyles = makeStyles((palette) => ({
    card: {
        flex: 1,
        justifyContent: 'center',
        paddingHorizontal: space.sm,
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: palette.hairline,
        backgroundColor: palette.surface,
        overflow: 'hidden',
    },
    large: { paddingHorizontal: space.lg, gap: 2 },
    overTrack: { paddingBottom: 2 },
    overInsetTrack: { paddingBottom: space.md },
    heading: { flexDirection: 'row', alignItems: 'center' },
    role: { flex: 1, fontSize: 11, lineHeight: 14, letterSpacing: 0.5 },
    tightName: { fontSize: 16, lineHeight: 18 },
    line: { fontSize: 13, lineHeight: 15.5 },
    largeLine: { fontSize: 16, lineHeight: 22 },
    // A warning is the longest line, and must not be cut short.
    warning: { fontFamily: fonts.figure },
    track: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        height: 3,
        flexDirection: 'row',
        backgroundColor: palette.hairline,
    },
    insetTrack: { left: space.sm, right: space.sm, bottom: space.sm, height: 5, borderRadius: radius.pill, overflow: 'hidden' },
}));
