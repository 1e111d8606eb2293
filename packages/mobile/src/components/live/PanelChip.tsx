import { radius } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { AppText, Icon, Touchable, type IconName } from '../common';
import { CELL_INSET } from './liveLayout';

export const CHIP_FONT_SIZE = 13;
export const CHIP_TEXT_SCALE = 1.2;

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

/** Fills a cell of the panel's fixed rows, where the common chip takes its size from its label. */
export function PanelChip({ chip, style }: { chip: ChipSpec; style: StyleProp<ViewStyle> }): ReactElement {
    const styles = useStyles();
    const { id, label, icon, role, selected, onPress } = chip;
    if (!onPress) {
        return (
            <View aria-hidden style={[styles.caption, style]}>
                <AppText variant="small" color="warning" numberOfLines={1} maxFontSizeMultiplier={CHIP_TEXT_SCALE}>
                    {label}
                </AppText>
            </View>
        );
    }
    return (
        <Touchable
            testID={id}
            role={role}
            aria-label={label}
            aria-checked={selected}
            onPress={onPress}
            style={[styles.cell, style]}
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
                        maxFontSizeMultiplier={CHIP_TEXT_SCALE}
                        style={[styles.label, label.includes(' ') && styles.wrapping]}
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
