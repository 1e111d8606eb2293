import { INKS, TOOLS, type Ink, type Tool } from '@rosinbook/shared/tactics';
import { radius, space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { fonts } from '../../styles/fonts';
import { makeStyles } from '../../styles/theme';
import { AppText, Icon, Touchable, useColor, type ColorName } from '../common';
import { Swatch } from '../uniform/Swatch';

const ICON_SIZE = 24;
const GLYPHS = { cone: 'traffic-cone', ball: 'baseball', eraser: 'eraser' } as const;
const LINE_ICONS = {
    arrow: 'M5 19L19 5M10.5 5H19V13.5',
    line: 'M5 19L19 5',
    curve: 'M4 20C4 12 9 8 20 8M15.5 3.5L20 8L15.5 12.5',
    dashed: 'M4.5 19.5L7 17M10.75 13.25L13.25 10.75M17 7L19.5 4.5',
};

function ToolIcon({ tool, color }: { tool: Tool; color: ColorName }): ReactElement {
    const stroke = useColor(color);
    if (tool === 'cone' || tool === 'ball' || tool === 'eraser') return <Icon name={GLYPHS[tool]} size={ICON_SIZE} color={color} />;
    return (
        <Svg width={ICON_SIZE} height={ICON_SIZE} aria-hidden>
            <Path d={LINE_ICONS[tool]} fill="none" stroke={stroke} strokeWidth={2.2} strokeLinecap="round" strokeLinejoin="round" />
        </Svg>
    );
}

interface Props extends PropsWithChildren {
    tool: Tool;
    ink: Ink;
    onPickTool: (tool: Tool) => void;
    onPickInk: (ink: Ink) => void;
}

/** Tools and colours, at the thumb. Its child stands after the colours. */
export function ToolDock({ tool: chosen, ink, onPickTool, onPickInk, children }: Props): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    return (
        <View style={[styles.dock, { paddingBottom: Math.max(bottom, space.sm) }]}>
            <View role="radiogroup" aria-label={t('tactics.tool')} style={styles.tools}>
                {TOOLS.map((tool) => {
                    const color = tool === chosen ? 'onPrimary' : 'text';
                    return (
                        <Touchable
                            key={tool}
                            role="radio"
                            aria-checked={tool === chosen}
                            aria-label={t(`tactics.tools.${tool}`)}
                            onPress={() => onPickTool(tool)}
                            style={[styles.tool, tool === chosen && styles.chosen]}
                        >
                            <ToolIcon tool={tool} color={color} />
                            <AppText
                                variant="caption"
                                color={color}
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.1}
                                style={styles.label}
                            >
                                {t(`tactics.tools.${tool}`)}
                            </AppText>
                        </Touchable>
                    );
                })}
            </View>
            <View style={styles.rest}>
                <View role="radiogroup" aria-label={t('tactics.ink')} style={styles.inks}>
                    {(Object.keys(INKS) as Ink[]).map((name) => (
                        <Swatch
                            key={name}
                            color={INKS[name]}
                            label={t(`tactics.inks.${name}`)}
                            selected={name === ink}
                            onPress={() => onPickInk(name)}
                        />
                    ))}
                </View>
                {children}
            </View>
        </View>
    );
}

const useStyles = makeStyles((palette) => ({
    // One row on a tablet, two on a phone.
    dock: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: space.lg,
        rowGap: space.xs,
        padding: 6,
        backgroundColor: palette.surface,
        borderTopWidth: 1,
        borderTopColor: palette.hairline,
    },
    tools: { flexDirection: 'row', flexGrow: 3, flexBasis: TOOLS.length * TOUCH_TARGET },
    tool: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
    chosen: { backgroundColor: palette.primary },
    label: { fontFamily: fonts.condensed },
    rest: { flexDirection: 'row', flexGrow: 1, alignItems: 'center', justifyContent: 'space-between' },
    inks: { flexDirection: 'row' },
}));
