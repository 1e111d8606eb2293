import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'error' | 'defaultValue' | 'onChangeText'> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
}

/** A text field of a react-hook-form form, whose schema gives translation keys as messages. */
export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    ref,
    ...props
}: Props<Values, Output>): ReactElement {
    const { t } = useTranslation();
    const {
        field: { ref: formRef, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    const [initialText] = useState<string>(value);
    const input = useRef<TextInput>(null);
    useImperativeHandle(formRef, () => input.current, []);
    useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);

    const message = error && t(error.message ?? '', { defaultValue: t('common.errors.invalid') });
    return <TextField ref={input} defaultValue={initialText} onChangeText={onChange} onBlur={onBlur} error={message} {...props} />;
}
