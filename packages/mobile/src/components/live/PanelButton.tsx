import { radius, space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { AppText, Icon, Touchable, type IconName } from '../common';
import { CELL_INSET } from './liveLayout';

interface Props {
    label: string;
    icon?: IconName;
    iconOnly?: boolean;
    solid?: boolean;
    disabled?: boolean;
    onPress: () => void;
}

/** A button as tall as the panel's row. */
export const PanelButton = memo(function PanelButton({ label, icon, iconOnly, solid, disabled, onPress }: Props): ReactElement {
    const styles = useStyles();
    const color = solid ? 'onPrimary' : 'primary';
    return (
        <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.cell}>
            <View style={[styles.button, solid ? styles.solid : styles.outlined, !iconOnly && styles.labelled]}>
                {icon && <Icon name={icon} size={18} color={color} />}
                {!iconOnly && (
                    <AppText
                        variant="label"
                        color={color}
                        align="center"
                        numberOfLines={2}
                        selectable={false}
                        maxFontSizeMultiplier={1.1}
                        style={styles.label}
                    >
                        {label}
                    </AppText>
                )}
            </View>
        </Touchable>
    );
});

const useStyles = makeStyles((palette) => ({
    cell: { alignSelf: 'stretch', minWidth: TOUCH_TARGET, padding: CELL_INSET },
    button: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
    label: { maxWidth: 92, lineHeight: 16 },
    labelled: { paddingHorizontal: 10 },
    outlined: { borderRadius: radius.pill, borderWidth: 1, borderColor: palette.hairline },
    solid: { borderRadius: radius.sm, backgroundColor: palette.primary },
}));
