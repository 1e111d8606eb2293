import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_PITCH_TOTAL } from '@rosinbook/shared/game';
import { MAX_PITCH_LIMIT } from '@rosinbook/shared/pitching';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Dialog, FormTextField } from '../common';
import { typedCountSchema } from '../games/typedCount';

const SCHEMAS = {
    limit: z.object({ pitches: typedCountSchema(1, MAX_PITCH_LIMIT, 'pitching.errors.limit') }),
    total: z.object({ pitches: typedCountSchema(0, MAX_PITCH_TOTAL, 'pitching.errors.total') }),
};

interface Props {
    kind: keyof typeof SCHEMAS;
    title: string;
    pitches: number;
    onSubmit: (pitches: number) => void;
    onClose: () => void;
}

/** Asks for a league's limit, or for a pitcher's true total. */
export function PitchesDialog({ kind, title, pitches, onSubmit, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(SCHEMAS[kind]),
        defaultValues: { pitches: String(pitches) },
    });
    const submit = handleSubmit((typed) => {
        onClose();
        onSubmit(typed.pitches);
    });

    return (
        <Dialog title={title} confirmLabel={t('common.save')} onConfirm={submit} onClose={onClose}>
            <FormTextField
                control={control}
                name="pitches"
                label={t(`pitching.fields.${kind}`)}
                inputMode="numeric"
                autoFocus
                selectTextOnFocus
                onSubmitEditing={() => void submit()}
            />
        </Dialog>
    );
}
