import { zodResolver } from '@hookform/resolvers/zod';
import type { GamePlayer } from '@rosinbook/shared/game';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type * as z from 'zod';
import { Dialog, FormTextField } from '../common';
import { typedIdentity, type TypedIdentity } from './identity';

interface Props<Identity> {
    title: string;
    hint?: string;
    player?: GamePlayer;
    schema: z.ZodType<Identity, TypedIdentity>;
    onSubmit: (identity: Identity) => void;
    onClose: () => void;
}

/** Asks for a number and a name. */
export function IdentityDialog<Identity>({ title, hint, player, schema, onSubmit, onClose }: Props<Identity>): ReactElement {
    const { t } = useTranslation();
    const nameInput = useRef<TextInput>(null);
    const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: typedIdentity(player) });
    const submit = handleSubmit((identity) => {
        onClose();
        onSubmit(identity);
    });

    return (
        <Dialog title={title} confirmLabel={t('common.save')} onConfirm={submit} onClose={onClose}>
            <FormTextField
                control={control}
                name="number"
                label={t('team.form.number')}
                placeholder="0–99"
                inputMode="numeric"
                autoFocus
                selectTextOnFocus
                onSubmitEditing={() => nameInput.current?.focus()}
            />
            <FormTextField
                ref={nameInput}
                control={control}
                name="name"
                label={t('team.form.name')}
                hint={hint}
                autoCapitalize="words"
                autoCorrect={false}
                onSubmitEditing={() => void submit()}
            />
        </Dialog>
    );
}
