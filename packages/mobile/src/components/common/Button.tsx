import { radius, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { makeStyles, usePalette } from '../../styles/theme';
import type { IconName } from './Icon';

const MODES = { primary: 'contained', secondary: 'outlined', tonal: 'contained-tonal', text: 'text' } as const;

interface Props {
    label: string;
    onPress: () => void;
    kind?: keyof typeof MODES;
    icon?: IconName;
    destructive?: boolean;
    disabled?: boolean;
    busy?: boolean;
    /** Narrower sides, for a row of buttons. */
    compact?: boolean;
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    onPress,
    kind = 'primary',
    icon,
    destructive,
    disabled,
    busy,
    compact,
    accessibilityLabel,
    style,
}: Props): ReactElement {
    const styles = useStyles();
    const palette = usePalette();
    return (
        <PaperButton
            mode={MODES[kind]}
            icon={icon}
            onPress={() => onPress()}
            disabled={disabled || busy}
            loading={busy}
            compact={compact}
            theme={destructive ? { colors: { primary: palette.out } } : undefined}
            accessibilityLabel={accessibilityLabel ?? label}
            maxFontSizeMultiplier={1.3}
            style={[styles.button, kind === 'secondary' && styles.secondary, style]}
            contentStyle={[styles.content, compact && styles.compact]}
        >
            {label}
        </PaperButton>
    );
}

const useStyles = makeStyles((palette) => ({
    button: { borderRadius: radius.pill, maxWidth: '100%' },
    secondary: { backgroundColor: palette.surface, borderColor: palette.hairline },
    content: { minHeight: TOUCH_TARGET },
    compact: { paddingHorizontal: 6 },
}));
