import { radius } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { twoLineEms } from '../../styles/textWidth';
import { makeStyles } from '../../styles/theme';
import { AppText, Icon, Touchable, type IconName } from '../common';
import { CELL_INSET } from './liveLayout';

export const CHIP_FONT_SIZE = 13;
export const CHIP_TEXT_SCALE = 1.2;

const MIN_FONT_SIZE = 11;
const SELECTED_BORDER_WIDTH = 2;

export interface ChipSpec {
    /** Unique in the panel. */
    id: string;
    label: string;
    /** Stands in place of the label. */
    icon?: IconName;
    role?: 'button' | 'radio' | 'checkbox';
    selected?: boolean;
    /** Without it, the cell is a caption for the chips that follow. */
    onPress?: () => void;
}

interface Props {
    chip: ChipSpec;
    /** In points, or as a percentage of a row whose columns were sized for its labels. */
    width: number | `${number}%`;
}

function getMaxFontSize(label: string, width: Props['width']): number {
    if (typeof width !== 'number') return Infinity;
    // One point is spare, since a label of exactly the available width can still wrap.
    return (width - 2 * (CELL_INSET + SELECTED_BORDER_WIDTH) - 1) / twoLineEms(label);
}

/** Fills a cell of the panel's fixed rows, where the common chip takes its size from its label. */
export function PanelChip({ chip, width }: Props): ReactElement {
    const styles = useStyles();
    const { id, label, icon, role, selected, onPress } = chip;
    if (!onPress) {
        return (
            <View aria-hidden style={[styles.caption, { width }]}>
                <AppText variant="small" color="warning" numberOfLines={1} maxFontSizeMultiplier={CHIP_TEXT_SCALE}>
                    {label}
                </AppText>
            </View>
        );
    }

    const maxFontSize = getMaxFontSize(label, width);
    const reducedFont = maxFontSize < CHIP_FONT_SIZE && { fontSize: Math.max(maxFontSize, MIN_FONT_SIZE) };
    return (
        <Touchable
            testID={id}
            role={role}
            aria-label={label}
            aria-checked={selected}
            onPress={onPress}
            style={[styles.cell, { width }]}
        >
            <View style={[styles.chip, selected && styles.selected]}>
                {icon ? (
                    <Icon name={icon} color="muted" />
                ) : (
                    <AppText
                        variant="label"
                        color={selected ? 'primary' : 'text'}
                        align="center"
                        numberOfLines={2}
                        selectable={false}
                        maxFontSizeMultiplier={clamp(maxFontSize / CHIP_FONT_SIZE, 1, CHIP_TEXT_SCALE)}
                        style={[styles.label, reducedFont, label.includes(' ') && styles.wrapping]}
                    >
                        {label}
                    </AppText>
                )}
            </View>
        </Touchable>
    );
}

const useStyles = makeStyles((palette) => ({
    cell: { padding: CELL_INSET },
    caption: { alignItems: 'center', justifyContent: 'center' },
    chip: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.sm,
        borderWidth: 1,
        borderColor: palette.hairline,
    },
    selected: { borderWidth: 2, borderColor: palette.primary, backgroundColor: palette.primaryTint },
    wrapping: { paddingHorizontal: 3 },
    label: { fontSize: CHIP_FONT_SIZE, lineHeight: 15 },
}));
