import { isCjkName } from '@rosinbook/shared/roster';
import { fitLettering, letteringOutline, type LetteringArea, type Uniform } from '@rosinbook/shared/uniform';
import type { ReactElement } from 'react';
import { Defs, G, Path, Text, TextPath, type TextProps } from 'react-native-svg';
import { fonts } from '../../styles/fonts';

export type JerseySide = 'front' | 'back';

interface Layout {
    name: LetteringArea & { middle: number };
    number: { x: number; y: number; size: number };
}

const LAYOUTS: Record<JerseySide, Layout> = {
    front: { name: { width: 90, sizes: [30, 21, 14], middle: 79 }, number: { x: 127, y: 142, size: 28 } },
    back: { name: { width: 86, sizes: [21, 13, 9], middle: 41 }, number: { x: 100, y: 132, size: 88 } },
};

const CAP_HEIGHT = 0.7;
const LINE_HEIGHT = 1.08;

const archThrough = (y: number): string => `M30 ${y + 12}Q100 ${y - 12} 170 ${y + 12}`;

interface Props {
    /** Unique to the jersey. */
    id: string;
    uniform: Uniform;
    side: JerseySide;
    name?: string;
    number?: number;
}

export function JerseyLettering({ id, uniform, side, name = '', number }: Props): ReactElement {
    const layout = LAYOUTS[side];
    const { lines, size } = fitLettering(name, layout.name);
    const firstBaseline = layout.name.middle + (size * (CAP_HEIGHT - (lines.length - 1) * LINE_HEIGHT)) / 2;
    // An edge in the cloth's own colour keeps pinstripes from running into the letters.
    const outline = letteringOutline(uniform) ?? (uniform.pattern === 'pinstripe' ? uniform.primary : undefined);

    // CJK glyphs fall back to the regular weight of the system font. A stroke matches them to the bold numbers.
    const syntheticBold = isCjkName(name) ? { stroke: uniform.numberColor, strokeWidth: size * 0.035 } : undefined;

    const renderLayer = (getPaint: (fontSize: number) => TextProps, nameProps?: TextProps): ReactElement => {
        const getTextProps = (fontSize: number): TextProps => ({
            fontFamily: fonts.figure,
            fontSize,
            textAnchor: 'middle',
            ...getPaint(fontSize),
        });
        return (
            <>
                {lines.map((line, index) => (
                    <Text key={index} {...getTextProps(size)} {...nameProps}>
                        <TextPath href={`#${id}line${index}`} startOffset="50%">
                            {line}
                        </TextPath>
                    </Text>
                ))}
                {number !== undefined && (
                    <Text x={layout.number.x} y={layout.number.y} {...getTextProps(layout.number.size)}>
                        {String(number)}
                    </Text>
                )}
            </>
        );
    };

    return (
        <>
            <Defs>
                {lines.map((_, index) => (
                    <Path key={index} id={`${id}line${index}`} d={archThrough(firstBaseline + index * size * LINE_HEIGHT)} />
                ))}
            </Defs>
            {/* A layer of its own, since a stroke on the letters themselves would eat into them. */}
            {outline && (
                <G testID="lettering-outline">
                    {renderLayer((fontSize) => ({
                        fill: outline,
                        stroke: outline,
                        strokeWidth: 1.8 + fontSize * 0.05,
                        strokeLinejoin: 'round',
                    }))}
                </G>
            )}
            <G testID="lettering">{renderLayer(() => ({ fill: uniform.numberColor }), syntheticBold)}</G>
        </>
    );
}
