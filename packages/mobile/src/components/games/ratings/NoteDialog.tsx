import { zodResolver } from '@hookform/resolvers/zod';
import { noteSchema } from '@rosinbook/shared/schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useAsk } from '../../../hooks/useMessages';
import { Dialog, FormTextField } from '../../common';
import type { RatedPlayer } from './useRatedPlayers';

const resolver = zodResolver(z.object({ note: noteSchema }));

interface Props {
    player: RatedPlayer;
    onSubmit: (note: string) => void;
    onClose: () => void;
}

export function NoteDialog({ player: { name = '', note = '' }, onSubmit, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const ask = useAsk();
    const { control, handleSubmit, getValues } = useForm({ resolver, defaultValues: { note } });

    const submit = handleSubmit((typed) => {
        onClose();
        onSubmit(typed.note);
    });
    const cancel = async (): Promise<void> => {
        const question = {
            title: t('common.discardTitle'),
            confirmLabel: t('common.discard'),
            cancelLabel: t('common.keepEditing'),
        };
        if (getValues('note') === note || (await ask({ ...question, destructive: true }))) onClose();
    };

    return (
        <Dialog title={name} confirmLabel={t('common.save')} onConfirm={submit} onClose={cancel}>
            <FormTextField
                control={control}
                name="note"
                label={t('games.ratings.note')}
                hint={t('games.ratings.private')}
                multiline
                autoFocus
            />
        </Dialog>
    );
}
