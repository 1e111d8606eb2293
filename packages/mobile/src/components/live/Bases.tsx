import { BASE_POINTS, frameField, toPixels, type Box } from '@rosinbook/shared/field';
import { bagName, playerNames, playerOf, type Runner, type Situation } from '@rosinbook/shared/game';
import { initialsOf } from '@rosinbook/shared/roster';
import { OPPONENT_UNIFORM } from '@rosinbook/shared/scoreboard';
import { brand, radius, space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { Uniform } from '@rosinbook/shared/uniform';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { AppText, PlayerToken, Touchable } from '../common';
import { Field } from '../field/Field';

const DIAMOND: Box = { x: 19, y: 38, width: 62, height: 56 };
const RING = 3;
const NAMES_FROM_HEIGHT = 140;

interface Props extends PropsWithChildren {
    now: Situation;
    /** Our own. */
    uniform: Uniform;
    markedId?: string;
    onTapRunner: (runner: Runner) => void;
    style: StyleProp<ViewStyle>;
}

/** An opponent with no number wears his place in the order. */
function tokenLabel(now: Situation, { playerId, spot }: Runner): string | number {
    const { number, name } = playerOf(now, playerId) ?? {};
    const slot = now[now.batting].order.findIndex(({ id }) => id === spot) + 1;
    return number ?? (name ? initialsOf(name) : slot || '?');
}

/** The infield, with each runner as a button on his base. */
export function Bases({ now, uniform, markedId, onTapRunner, style, children }: Props): ReactElement {
    const { t } = useTranslation();
    const [size, onLayout] = useMeasuredSize();
    const { width, height } = size ?? { width: 0, height: 0 };
    const frame = frameField(DIAMOND, width, height);
    const nameOf = playerNames(now, t);

    return (
        <View role="group" aria-label={t('live.bases')} onLayout={onLayout} style={[styles.park, style]}>
            <View style={StyleSheet.absoluteFill}>{size && <Field view={DIAMOND} width={width} height={height} />}</View>
            {now.runners.map((runner) => (
                <RunnerToken
                    key={runner.base}
                    runner={runner}
                    name={nameOf(runner.playerId)}
                    label={tokenLabel(now, runner)}
                    uniform={now.batting === 'us' ? uniform : OPPONENT_UNIFORM}
                    {...toPixels(frame, BASE_POINTS[bagName(runner.base)])}
                    size={clamp(Math.round(frame.scale * 14), 32, 56)}
                    tagWidth={height < NAMES_FROM_HEIGHT ? 0 : frame.scale * 23}
                    marked={runner.playerId === markedId}
                    onTap={onTapRunner}
                />
            ))}
            {children}
        </View>
    );
}

interface TokenProps {
    runner: Runner;
    name: string;
    label: string | number;
    uniform: Uniform;
    x: number;
    y: number;
    size: number;
    /** The room for his name, if any. */
    tagWidth: number;
    marked: boolean;
    onTap: (runner: Runner) => void;
}

const RunnerToken = memo(function RunnerToken({ runner, name, label, uniform, x, y, size, tagWidth, marked, onTap }: TokenProps) {
    const { t } = useTranslation();
    const ringed = size + 2 * RING;
    const width = Math.max(TOUCH_TARGET, ringed, tagWidth);
    return (
        <Touchable
            testID={`runner-${runner.base}`}
            aria-label={t(`plays.standsOn.${bagName(runner.base)}`, { name })}
            onPress={() => onTap(runner)}
            style={[styles.runner, { left: x - width / 2, top: y - ringed / 2, width }]}
        >
            <View style={[styles.ring, marked && styles.marked]}>
                <PlayerToken onField label={label} uniform={uniform} size={size} />
            </View>
            {tagWidth > 0 && (
                <AppText
                    variant="small"
                    color="onNavy"
                    numberOfLines={1}
                    selectable={false}
                    maxFontSizeMultiplier={1}
                    style={styles.tag}
                >
                    {name}
                </AppText>
            )}
        </Touchable>
    );
});

const styles = StyleSheet.create({
    park: { borderRadius: radius.md, backgroundColor: brand.grass, overflow: 'hidden' },
    runner: { position: 'absolute', minHeight: TOUCH_TARGET, alignItems: 'center' },
    ring: { padding: RING, borderRadius: radius.pill },
    marked: { backgroundColor: brand.accent },
    tag: {
        maxWidth: '100%',
        marginTop: -space.xs,
        paddingHorizontal: space.xs,
        borderRadius: space.xs,
        backgroundColor: brand.navy,
        overflow: 'hidden',
    },
});
