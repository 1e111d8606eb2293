import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { activityChanged, broadcastDeleted } from '../../state/broadcasts/broadcastsSlice';
import { selectIsSignedIn } from '../../state/broadcasts/selectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Button, Notice } from '../common';
import { useSharingStatus } from './useSharingStatus';

/** The one thing that the coach most needs to know about this game's broadcast, if anything. */
export function SharingNotices({ gameId }: { gameId: string }): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { sharing } = useServices();
    const { phase, icon } = useSharingStatus(gameId);
    const isSignedIn = useAppSelector(selectIsSignedIn);
    const isSettled = useAppSelector(({ broadcasts }) => broadcasts.records[gameId]?.settled !== undefined);
    const problem = useAppSelector(({ broadcasts }) => (isSignedIn ? broadcasts.activity[gameId] : broadcasts.account)?.problem);

    if (!sharing) return <Notice tone="warning" message={t('broadcast.problems.notSetUp')} />;
    if (problem) {
        const remedy =
            problem === 'notOwner'
                ? { label: t('broadcast.newLink'), onPress: () => dispatch(broadcastDeleted(gameId)) }
                : { label: t('common.retry'), onPress: () => dispatch(activityChanged({ id: gameId, problem: undefined })) };
        return (
            <>
                <Notice
                    tone="out"
                    message={t(
                        phase === 'signIn' && problem === 'signedOut' ? 'broadcast.signIn.again' : `broadcast.problems.${problem}`
                    )}
                />
                {isSignedIn && phase !== 'off' && <Button kind="secondary" {...remedy} />}
            </>
        );
    }
    if (phase !== 'off' && !isSignedIn && !isSettled) return <Notice tone="warning" message={t('broadcast.signIn.again')} />;
    if (phase === 'waiting') return <Notice tone="warning" icon={icon} message={t('broadcast.notes.offline')} />;
    return phase === 'stopped' ? <Notice message={t('broadcast.notes.stopped')} /> : null;
}
