import type { BroadcastChoices } from '@rosinbook/shared/broadcast';
import type { Game } from '@rosinbook/shared/game';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useLanguage } from '../../i18n/useLanguage';
import { promptSignIn } from '../../state/broadcasts/accountThunks';
import { broadcastChanged } from '../../state/broadcasts/broadcastsSlice';
import { goLive, stopBroadcast } from '../../state/broadcasts/thunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Button, Footer } from '../common';

interface Props {
    game: Game;
    /** What a game not yet published would be published with; absent while the form has an error. */
    choices?: BroadcastChoices;
}

/** The next step: sign in, go live or stop. */
export function SharingFooter({ game: { id, state }, choices }: Props): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const language = useLanguage();
    const { sharing } = useServices();
    const { token, busy } = useAppSelector(({ broadcasts }) => broadcasts.account);
    const record = useAppSelector(({ broadcasts }) => broadcasts.records[id]);
    const isAnothers = useAppSelector(({ broadcasts }) => broadcasts.activity[id]?.problem === 'notOwner');

    function nextStep(): ComponentProps<typeof Button> | undefined {
        if ((!token && !record?.settled) || isAnothers) {
            return {
                icon: 'google',
                label: t('broadcast.signIn.button'),
                busy,
                onPress: () => dispatch(promptSignIn(choices && { gameId: id, choices })),
            };
        }
        if (!record)
            return { icon: 'access-point', label: t('broadcast.goLive'), onPress: () => dispatch(goLive(id, language, choices)) };
        if (record.stoppedAtSeq !== undefined) {
            return {
                icon: 'access-point',
                label: t('broadcast.goLiveAgain'),
                onPress: () => dispatch(broadcastChanged({ id, stoppedAtSeq: undefined })),
            };
        }
        if (state === 'final' || state === 'suspended') return undefined;
        return {
            kind: 'secondary',
            icon: 'stop-circle-outline',
            label: t('broadcast.stop'),
            onPress: () => dispatch(stopBroadcast(id)),
        };
    }

    const step = sharing && nextStep();
    if (!step) return null;
    return (
        <Footer>
            <Button {...step} disabled={!record && !choices} />
        </Footer>
    );
}
