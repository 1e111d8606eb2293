import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
    label: string;
    icon: IconName;
    detail?: string;
    destructive?: boolean;
    disabled?: boolean;
    onPress: () => void;
}

/** `false` stands for an action that does not apply. */
type Actions = readonly (SheetAction | false)[];

export function ActionSheet({ actions, ...sheet }: Omit<SheetProps, 'children'> & { actions: Actions }): ReactElement {
    return (
        <Sheet {...sheet}>
            <Card rows>
                {actions
                    .filter((action) => action !== false)
                    .map(({ label, onPress, ...row }) => (
                        <ListRow
                            key={label}
                            title={label}
                            {...row}
                            onPress={() => {
                                sheet.onClose();
                                onPress();
                            }}
                        />
                    ))}
            </Card>
        </Sheet>
    );
}

interface MenuProps {
    title: string;
    actions: Actions;
    label?: string;
    color?: ColorName;
}

/** The three dots. Its actions open at the bottom, where a thumb reaches them. */
export function OverflowMenu({ title, actions, label, color = 'onNavy' }: MenuProps): ReactElement {
    const { t } = useTranslation();
    const [open, setOpen] = useState(false);
    return (
        <>
            <IconButton icon="dots-vertical" color={color} label={label ?? t('common.moreOptions')} onPress={() => setOpen(true)} />
            {open && <ActionSheet title={title} actions={actions} onClose={() => setOpen(false)} />}
        </>
    );
}
