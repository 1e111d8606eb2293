import { radius, space } from '@rosinbook/shared/theme';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { AppText, Icon, Touchable, type IconName } from '../common';

interface Props {
    label: string;
    text: string;
    icon: IconName;
    invalid: boolean;
    renderPicker: (close: () => void) => ReactElement;
}

/** Looks like a text field, and opens a picker. */
export function PickerBox({ label, text, icon, invalid, renderPicker }: Props): ReactElement {
    const styles = useStyles();
    const [isOpen, setOpen] = useState(false);
    const open = (): void => {
        Keyboard.dismiss();
        setOpen(true);
    };
    return (
        <>
            <Touchable aria-label={`${label}: ${text}`} onPress={open} style={[styles.box, invalid && styles.invalid]}>
                <Icon name={icon} size={18} color="muted" />
                <AppText style={styles.text}>{text}</AppText>
            </Touchable>
            {isOpen && renderPicker(() => setOpen(false))}
        </>
    );
}

const useStyles = makeStyles((palette) => ({
    box: {
        flexGrow: 1,
        maxWidth: '100%',
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: space.sm,
        borderRadius: radius.sm,
        borderWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.surface,
    },
    invalid: { borderColor: palette.out },
    text: { flexShrink: 1 },
}));
