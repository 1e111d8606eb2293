import { radius, space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import { typedColorSchema, type ColorRole, type Uniform } from '@rosinbook/shared/uniform';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { Dialog, TextField } from '../common';
import { Jersey } from './Jersey';

const SAMPLE_NUMBER = 27;

interface Props {
    uniform: Uniform;
    colorRole: ColorRole;
    onPick: (color: string) => void;
    onClose: () => void;
}

/** Any colour, from the spectrum or by its code. */
export function ColorDialog({ uniform, colorRole, onPick, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const [color, setColor] = useState(uniform[colorRole]);
    // The field is uncontrolled, so the spectrum fills it by starting it afresh.
    const [filled, setFilled] = useState({ text: color, serial: 0 });
    const [entry, setEntry] = useState<'valid' | 'unfinished' | 'refused'>('valid');

    const enter = (text: string): void => {
        const parsed = typedColorSchema.safeParse(text);
        if (parsed.success) setColor(parsed.data);
        // A code that is still being typed is not an error yet.
        const mayGrow = /^#?[0-9a-f]{0,5}$/i.test(text.normalize('NFKC').trim());
        const problem = mayGrow ? 'unfinished' : 'refused';
        setEntry(parsed.success ? 'valid' : problem);
    };
    const takeFromSpectrum = ({ hex }: { hex: string }): void => {
        enter(hex);
        setFilled(({ serial }) => ({ text: hex.toUpperCase(), serial: serial + 1 }));
    };
    const confirm = (): void => {
        if (entry !== 'valid') return setEntry('refused');
        onClose();
        onPick(color);
    };

    return (
        <Dialog title={t('uniform.customColor')} confirmLabel={t('common.done')} onConfirm={confirm} onClose={onClose}>
            <View style={styles.row}>
                <TextField
                    key={filled.serial}
                    label={t('uniform.code')}
                    defaultValue={filled.text}
                    error={entry === 'refused' ? t('uniform.invalidCode') : undefined}
                    autoCapitalize="characters"
                    autoCorrect={false}
                    selectTextOnFocus
                    returnKeyType="done"
                    onChangeText={enter}
                    onSubmitEditing={confirm}
                    style={styles.field}
                />
                <Jersey uniform={{ ...uniform, [colorRole]: color }} side="back" number={SAMPLE_NUMBER} size={76} />
            </View>
            <ColorPicker
                value={color}
                onCompleteJS={takeFromSpectrum}
                boundedThumb
                thumbSize={28}
                sliderThickness={TOUCH_TARGET}
                thumbAnimationDuration={0}
                colorAnnouncementFormat="hex"
                style={styles.picker}
            >
                <Panel1 accessibilityLabel={t('uniform.shade')} accessibilityHint={t('uniform.shadeHint')} style={styles.panel} />
                <HueSlider accessibilityLabel={t('uniform.hue')} style={styles.slider} />
            </ColorPicker>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.md },
    field: { flex: 1 },
    picker: { gap: space.md },
    panel: { height: 160, borderRadius: radius.sm },
    slider: { borderRadius: radius.sm },
});
