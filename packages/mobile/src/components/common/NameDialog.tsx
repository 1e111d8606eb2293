import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameForm } from '../../hooks/useNameForm';
import { Dialog } from './Dialog';
import { FormTextField } from './FormTextField';

interface Props {
    title: string;
    initialName?: string;
    confirmLabel?: string;
    onSubmit: (name: string) => void;
    onClose: () => void;
}

/** Names or renames a team, lineup or play. */
export function NameDialog({ title, initialName = '', confirmLabel, onSubmit, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const { control, handleSubmit } = useNameForm(initialName);
    const submit = handleSubmit(({ name }) => {
        onClose();
        onSubmit(name);
    });

    return (
        <Dialog title={title} confirmLabel={confirmLabel ?? t('common.save')} onConfirm={submit} onClose={onClose}>
            <FormTextField
                control={control}
                name="name"
                label={t('common.name')}
                autoFocus
                selectTextOnFocus
                returnKeyType="done"
                onSubmitEditing={() => void submit()}
            />
        </Dialog>
    );
}
