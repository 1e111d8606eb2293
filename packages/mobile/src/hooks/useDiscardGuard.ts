import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsk } from './useMessages';

/** Asks before leaving a form with unsaved changes. Returns the way to leave without the question, for after a save. */
export function useDiscardGuard(hasChanges: boolean): (navigate: () => void) => void {
    const { t } = useTranslation();
    const ask = useAsk();
    const navigation = useNavigation();
    const [exit, setExit] = useState<{ navigate: () => void }>();

    usePreventRemove(hasChanges && !exit, async ({ data }) => {
        const question = {
            title: t('common.discardTitle'),
            message: t('common.discardMessage'),
            confirmLabel: t('common.discard'),
            cancelLabel: t('common.keepEditing'),
        };
        if (await ask({ ...question, destructive: true })) navigation.dispatch(data.action);
    });
    useEffect(() => {
        exit?.navigate();
    }, [exit]);

    return useCallback((navigate) => setExit({ navigate }), []);
}
