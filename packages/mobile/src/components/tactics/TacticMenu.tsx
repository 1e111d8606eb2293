import { isBlank, type Tactic } from '@rosinbook/shared/tactics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/useMessages';
import { useAppDispatch } from '../../state/hooks';
import { tacticDeleted, tacticSaved } from '../../state/tactics/tacticsSlice';
import { duplicateTactic } from '../../state/tactics/thunks';
import { NameDialog, OverflowMenu, type ColorName, type SheetAction } from '../common';
import { TacticExport } from './TacticExport';

interface Props {
    tactic: Tactic;
    label?: string;
    color?: ColorName;
    /** Listed before those that every play has. */
    firstActions?: readonly (SheetAction | false)[];
}

export function TacticMenu({ tactic, firstActions = [], ...button }: Props): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showSnack = useSnackbar();
    const [task, setTask] = useState<'rename' | 'duplicate' | 'share'>();
    const close = (): void => setTask(undefined);
    const name = tactic.name ?? t('tactics.untitled');
    const disabled = isBlank(tactic);

    const remove = (): void => {
        dispatch(tacticDeleted(tactic.id));
        showSnack({ message: t('common.deleted', { name }), onUndo: () => dispatch(tacticSaved(tactic)) });
    };

    return (
        <>
            <OverflowMenu
                title={name}
                {...button}
                actions={[
                    ...firstActions,
                    { label: t('tactics.share'), icon: 'export-variant', disabled, onPress: () => setTask('share') },
                    tactic.name !== undefined && {
                        label: t('common.rename'),
                        icon: 'pencil-outline',
                        onPress: () => setTask('rename'),
                    },
                    { label: t('common.duplicate'), icon: 'content-copy', disabled, onPress: () => setTask('duplicate') },
                    { label: t('common.delete'), icon: 'trash-can-outline', destructive: true, disabled, onPress: remove },
                ]}
            />
            {task === 'share' && <TacticExport tactic={tactic} onClose={close} />}
            {task === 'rename' && (
                <NameDialog
                    title={t('tactics.renameTitle')}
                    initialName={name}
                    onSubmit={(typed) => dispatch(tacticSaved({ ...tactic, name: typed }))}
                    onClose={close}
                />
            )}
            {task === 'duplicate' && (
                <NameDialog
                    title={t('tactics.duplicateTitle')}
                    initialName={t('common.copyOf', { name })}
                    onSubmit={(typed) => dispatch(duplicateTactic(tactic, typed))}
                    onClose={close}
                />
            )}
        </>
    );
}
