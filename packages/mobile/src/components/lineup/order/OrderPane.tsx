import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenLineup } from '../../../state/lineups/useOpenLineup';
import { EmptyView } from '../../common';
import { useAutoLineup } from '../useAutoLineup';
import { BatterList } from './BatterList';

export const OrderPane = memo(function OrderPane(): ReactElement {
    const { t } = useTranslation();
    const fill = useAutoLineup();
    return useOpenLineup().lineup.battingOrder.length > 0 ? (
        <BatterList />
    ) : (
        <EmptyView
            title={t('lineup.order.emptyTitle')}
            message={t('lineup.order.emptyMessage')}
            action={{ label: t('lineup.order.fill'), icon: 'auto-fix', onPress: fill }}
        />
    );
});
