import { MAX_RATING, RATING_KEYS, type Player, type Ratings } from '@rosinbook/shared/roster';
import { scaleLinear } from 'd3-scale';
import { curveLinearClosed, lineRadial, pointRadial } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { usePalette } from '../../styles/theme';
import { AppText } from '../common';
import { DASHES } from './chart';

const SIZE = 268;
const RADIUS = 92;
const LABEL = { width: 64, height: 40, distance: RADIUS + 22, sideways: 1.12 };
const RINGS = [1, 2 / 3, 1 / 3];

const reach = scaleLinear([0, MAX_RATING], [0, RADIUS]);
const angleOf = (index: number): number => (2 * Math.PI * index) / RATING_KEYS.length;
const polygon = lineRadial<number>()
    .angle((_, index) => angleOf(index))
    .radius(reach)
    .curve(curveLinearClosed);
const outlineOf = (ratings: Ratings): string => polygon(RATING_KEYS.map((key) => ratings[key])) ?? '';

/** A player's six ratings, with a teammate's dashed over them. */
export function Radar({ player, teammate, color }: { player: Player; teammate?: Player; color: string }): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    const spoken = (teammate ? [player, teammate] : [player]).map(
        (rated) => `${rated.name}: ${RATING_KEYS.map((key) => `${t(`baseball.rating.${key}`)} ${rated[key]}`).join(', ')}`
    );

    return (
        <View accessible role="img" aria-label={spoken.join('. ')} style={styles.radar}>
            <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
                {RINGS.map((share) => (
                    <Path
                        key={share}
                        d={polygon(RATING_KEYS.map(() => share * MAX_RATING)) ?? ''}
                        fill="none"
                        stroke={palette.hairline}
                    />
                ))}
                {RATING_KEYS.map((key, index) => {
                    const [x, y] = pointRadial(angleOf(index), RADIUS);
                    return <Line key={key} x1={0} y1={0} x2={x} y2={y} stroke={palette.hairline} />;
                })}
                <Path d={outlineOf(player)} fill={color} fillOpacity={0.2} stroke={color} strokeWidth={2} strokeLinejoin="round" />
                {RATING_KEYS.map((key, index) => {
                    const [x, y] = pointRadial(angleOf(index), reach(player[key]));
                    return <Circle key={key} cx={x} cy={y} r={3} fill={color} />;
                })}
                {teammate && (
                    <Path d={outlineOf(teammate)} fill="none" stroke={palette.amber} strokeWidth={2.5} strokeDasharray={DASHES} />
                )}
            </Svg>
            {RATING_KEYS.map((key, index) => {
                const [x, y] = pointRadial(angleOf(index), LABEL.distance);
                const place = { left: (SIZE - LABEL.width) / 2 + x * LABEL.sideways, top: (SIZE - LABEL.height) / 2 + y };
                return (
                    <View key={key} style={[styles.label, place]}>
                        <AppText variant="small" color="muted" maxFontSizeMultiplier={1.1}>
                            {t(`baseball.ratingShort.${key}`)}
                        </AppText>
                        <AppText variant="figure" maxFontSizeMultiplier={1.1}>
                            {player[key]}
                            {teammate && (
                                <AppText
                                    variant="figure"
                                    color="warning"
                                    maxFontSizeMultiplier={1.1}
                                >{` ${teammate[key]}`}</AppText>
                            )}
                        </AppText>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    radar: { width: SIZE, height: SIZE, alignSelf: 'center' },
    label: { position: 'absolute', width: LABEL.width, alignItems: 'center' },
});
