import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, ScrollBody, type SheetProps } from '../common';

/** Holds on a tablet what a phone shows in a sheet. */
export function EditorPane({ title, subtitle, onClose, children }: SheetProps): ReactElement {
    const { t } = useTranslation();
    return (
        <ScrollBody>
            <ListRow
                title={title}
                detail={subtitle}
                action={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
            />
            {children}
        </ScrollBody>
    );
}
