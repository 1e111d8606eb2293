import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsk, useSnackbar } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { deleteAccount, promptSignIn } from '../../state/broadcasts/accountThunks';
import { selectPendingDeletions } from '../../state/broadcasts/selectors';
import { signOut } from '../../state/broadcasts/session';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Card, ListRow, Notice } from '../common';

export function AccountCard(): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const showSnack = useSnackbar();
    const { sharing } = useServices();
    const { token, busy, problem } = useAppSelector((state) => state.broadcasts.account);
    const hasPendingDeletions = useAppSelector((state) => selectPendingDeletions(state).length > 0);
    const isSignedIn = token !== undefined;

    async function confirmDeletion(): Promise<void> {
        const question = { title: t('broadcast.account.deleteTitle'), message: t('broadcast.account.deleteBody') };
        if (!(await ask({ ...question, confirmLabel: t('common.delete'), destructive: true }))) return;
        if (await dispatch(deleteAccount())) showSnack({ message: t('broadcast.account.deleted') });
    }

    if (!sharing) return null;
    return (
        <>
            <Card title={t('broadcast.account.title')} rows>
                <ListRow
                    icon="google"
                    title={t(isSignedIn ? 'broadcast.account.signedIn' : 'broadcast.signIn.button')}
                    detail={t('broadcast.account.onlyToShare')}
                    aria-label={t('broadcast.signIn.button')}
                    disabled={busy}
                    onPress={isSignedIn ? undefined : () => dispatch(promptSignIn())}
                />
                {isSignedIn && (
                    <ListRow
                        icon="logout"
                        title={t('broadcast.account.signOut')}
                        disabled={busy}
                        onPress={() => dispatch(signOut())}
                    />
                )}
                {isSignedIn && (
                    <ListRow
                        icon="account-remove-outline"
                        title={t('broadcast.account.delete')}
                        destructive
                        disabled={busy}
                        onPress={confirmDeletion}
                    />
                )}
            </Card>
            {problem && <Notice tone="out" message={t(`broadcast.problems.${problem}`)} />}
            {hasPendingDeletions && <Notice message={t('broadcast.delete.pending')} />}
        </>
    );
}
