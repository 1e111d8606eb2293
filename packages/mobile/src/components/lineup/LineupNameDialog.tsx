import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/useMessages';
import { newId } from '../../services/ids';
import { useAppDispatch } from '../../state/hooks';
import { openLineup } from '../../state/lineups/thunks';
import { useOpenLineup } from '../../state/lineups/useOpenLineup';
import { NameDialog } from '../common';

export type Naming = 'save' | 'rename' | 'duplicate';

/** Names the open lineup, or a copy of it. */
export function LineupNameDialog({ purpose, onClose }: { purpose: Naming; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showSnack = useSnackbar();
    const { lineup, stored } = useOpenLineup();
    const copying = purpose === 'duplicate';

    const submit = (name: string): void => {
        dispatch(openLineup({ ...lineup, id: stored && !copying ? lineup.id : newId(), name, draft: false }));
        if (purpose === 'save') showSnack({ message: t('lineup.saved.upToDate') });
    };

    return (
        <NameDialog
            title={t(`lineup.saved.${purpose}Title`)}
            initialName={copying ? t('common.copyOf', { name: lineup.name }) : lineup.name}
            onSubmit={submit}
            onClose={onClose}
        />
    );
}
