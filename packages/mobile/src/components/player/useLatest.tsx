import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common';

const MORE_AT_A_TIME = 30;

/** The last few of a list, newest first, and the button that shows earlier ones while there are any. */
export function useLatest<Item>(items: readonly Item[], atFirst: number): [Item[], ReactNode] {
    const { t } = useTranslation();
    const [count, setCount] = useState(atFirst);
    const showMore = <Button kind="text" label={t('player.showEarlier')} onPress={() => setCount(count + MORE_AT_A_TIME)} />;
    return [items.slice(-count).reverse(), items.length > count && showMore];
}
