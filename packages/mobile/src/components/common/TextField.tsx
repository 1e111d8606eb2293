import { radius, space } from '@rosinbook/shared/theme';
import { useState, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { fonts } from '../../styles/fonts';
import { makeStyles, usePalette } from '../../styles/theme';
import { AppText, MAX_TEXT_SCALE } from './AppText';

interface LabelProps {
    label: string;
    hint?: string;
    error?: string;
    style?: StyleProp<ViewStyle>;
}

/** A form control with its label above and its hint or error below. */
export function Labelled({ label, hint, error, style, children }: PropsWithChildren<LabelProps>): ReactElement {
    return (
        <View style={[useStyles().field, style]}>
            <AppText variant="label" color="muted">
                {label}
            </AppText>
            {children}
            {error ? (
                <AppText variant="caption" color="out" role="alert">
                    {error}
                </AppText>
            ) : null}
            {hint && !error ? (
                <AppText variant="caption" color="muted">
                    {hint}
                </AppText>
            ) : null}
        </View>
    );
}

// A controlled `value` or a `maxLength` breaks CJK typing on iOS.
interface TextBoxProps extends Omit<TextInputProps, 'value' | 'maxLength'> {
    invalid?: boolean;
    ref?: Ref<TextInput>;
}

/** An input alone, for a row that already says what it is. */
export function TextBox({ invalid, style, onFocus, onBlur, ...input }: TextBoxProps): ReactElement {
    const styles = useStyles();
    const palette = usePalette();
    const [focused, setFocused] = useState(false);
    return (
        <TextInput
            placeholderTextColor={palette.muted}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            onFocus={(event) => {
                setFocused(true);
                onFocus?.(event);
            }}
            onBlur={(event) => {
                setFocused(false);
                onBlur?.(event);
            }}
            style={[styles.input, input.multiline && styles.multiline, focused && styles.focused, invalid && styles.invalid, style]}
            {...input}
        />
    );
}

export type TextFieldProps = LabelProps & Omit<TextBoxProps, 'style' | 'invalid'>;

export function TextField({ label, hint, error, style, ...input }: TextFieldProps): ReactElement {
    return (
        <Labelled label={label} hint={hint} error={error} style={style}>
            <TextBox aria-label={label} invalid={Boolean(error)} {...input} />
        </Labelled>
    );
}

const useStyles = makeStyles((palette) => ({
    field: { gap: 6 },
    input: {
        minHeight: 48,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.sm,
        borderWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.surface,
        color: palette.text,
        fontFamily: fonts.regular,
        fontSize: 17,
    },
    multiline: { minHeight: 96, maxHeight: 240, paddingTop: space.md, textAlignVertical: 'top' },
    focused: { borderColor: palette.primary, outlineStyle: 'solid', outlineWidth: 1, outlineColor: palette.primary },
    invalid: { borderColor: palette.out, outlineColor: palette.out },
}));
