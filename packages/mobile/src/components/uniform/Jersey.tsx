import { brand } from '@rosinbook/shared/theme';
import type { Uniform } from '@rosinbook/shared/uniform';
import { memo, useId, type ReactElement } from 'react';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { JerseyLettering, type JerseySide } from './JerseyLettering';
import * as shapes from './jerseyShapes';

interface Props {
    uniform: Uniform;
    side: JerseySide;
    /** Its width and height. */
    size: number;
    /** The team's in front, a player's behind. */
    name?: string;
    number?: number;
}

/** A picture only: whatever holds it carries the label. */
export const Jersey = memo(function Jersey({ uniform, side, size, name, number }: Props): ReactElement {
    // A browser shares ids across the page, and draws nothing from a definition on a hidden screen.
    const id = `jersey${useId().replace(/\W/g, '')}`;
    const { pattern, primary, secondary } = uniform;
    const patternShape = shapes.PATTERN_SHAPES[pattern];

    return (
        <Svg width={size} height={size} viewBox={shapes.JERSEY_VIEW_BOX} testID={`jersey-${side}`} aria-hidden>
            <Defs>
                <ClipPath id={`${id}cloth`}>
                    <Path d={shapes.SILHOUETTE} />
                </ClipPath>
                <LinearGradient id={`${id}round`} x1="0" y1="0" x2="1" y2="0">
                    <Stop offset={0} stopColor={brand.black} stopOpacity={0.02} />
                    <Stop offset={0.22} stopColor={brand.black} stopOpacity={0.13} />
                    <Stop offset={0.36} stopColor={brand.black} stopOpacity={0} />
                    <Stop offset={0.58} stopColor={brand.black} stopOpacity={0} />
                    <Stop offset={0.78} stopColor={brand.black} stopOpacity={0.18} />
                    <Stop offset={1} stopColor={brand.black} stopOpacity={0.06} />
                </LinearGradient>
                <LinearGradient id={`${id}light`} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset={0} stopColor={brand.white} stopOpacity={0.16} />
                    <Stop offset={0.4} stopColor={brand.white} stopOpacity={0} />
                </LinearGradient>
            </Defs>
            <Path d={shapes.SILHOUETTE} fill={primary} testID="cloth" />
            <G clipPath={`url(#${id}cloth)`}>
                {patternShape && <Path d={patternShape} fill={secondary} testID={`pattern-${pattern}`} />}
                {pattern !== 'pinstripe' && <Path d={shapes.SLEEVES} fill={primary} />}
                {side === 'front' && (
                    <>
                        <Path d={shapes.NECK_OPENING} fill={primary} />
                        <Path d={shapes.NECK_OPENING} fill={brand.black} fillOpacity={0.35} />
                        <Path d={shapes.BUTTONS} fill={brand.chalk} stroke={brand.tokenEdge} strokeWidth={0.6} />
                    </>
                )}
                <Path d={shapes.COLLAR[side] + shapes.CUFFS} fill="none" stroke={brand.tokenEdge} strokeWidth={6} />
                <Path d={shapes.COLLAR[side] + shapes.CUFFS} fill="none" stroke={secondary} strokeWidth={5.2} />
                <Path
                    d={shapes.PIPING[side] + shapes.CUFF_PIPING}
                    fill="none"
                    stroke={secondary === primary ? brand.tokenEdge : secondary}
                    strokeWidth={1.1}
                />
                <Path d={shapes.SEAMS[side]} fill="none" stroke={brand.black} strokeOpacity={0.2} strokeWidth={0.7} />
                <Path d={shapes.FOLDS} fill={brand.black} fillOpacity={0.08} />
            </G>
            <JerseyLettering id={id} uniform={uniform} side={side} name={name} number={number} />
            <Path d={shapes.SILHOUETTE} fill={`url(#${id}round)`} />
            <Path
                d={shapes.SILHOUETTE}
                fill={`url(#${id}light)`}
                stroke={brand.tokenEdge}
                strokeWidth={220 / size}
                strokeLinejoin="round"
            />
        </Svg>
    );
});
