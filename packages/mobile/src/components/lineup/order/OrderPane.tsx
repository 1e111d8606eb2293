import { battersInOrder, isSpotLocked, moveBatter, orderReasons, stepBatter } from '@rosinbook/shared/lineup';
import { space } from '@rosinbook/shared/theme';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { haptics } from '../../../services/haptics';
import { useOpenLineup } from '../../../state/lineups/useOpenLineup';
import { Card, EmptyView } from '../../common';
import { useAutoLineup } from '../useAutoLineup';
import { useDefense } from '../useDefense';
import { BatterRow } from './BatterRow';
import { BatterSheet } from './BatterSheet';
import { OrderOptions } from './OrderOptions';

const UPRIGHT_TABLET_HEIGHT = 1000;

// A handle lifts its row at once, however fast the finger leaves; the rest of the row scrolls the list.
const DRAG_FEEL = {
    customHandle: true,
    dragActivationDelay: 0,
    dragActivationFailOffset: 200,
    activationAnimationDuration: 120,
    dropAnimationDuration: 160,
    enableActiveItemSnap: false,
    overDrag: 'vertical',
    activeItemScale: 1.03,
    inactiveItemOpacity: 1,
    itemEntering: null,
    itemExiting: null,
} as const;

export const OrderPane = memo(function OrderPane(): ReactElement {
    const { t } = useTranslation();
    const scroller = useAnimatedRef<Animated.ScrollView>();
    const fill = useAutoLineup();
    const { lineup, edit } = useOpenLineup();
    const { players, names, uniform } = useDefense(lineup);
    const rowHeight = useWindowDimensions().height >= UPRIGHT_TABLET_HEIGHT ? 76 : 58;
    const [openId, setOpenId] = useState<string>();
    const step = useCallback(
        (playerId: string, direction: -1 | 1) => edit((current) => stepBatter(current, playerId, direction)),
        [edit]
    );

    const batters = battersInOrder(lineup, players);
    const reasons = orderReasons(lineup, players);
    const openBatter = batters.find(({ player }) => player.id === openId);

    return (
        <Animated.ScrollView ref={scroller} contentContainerStyle={styles.content}>
            <OrderOptions />
            {batters.length === 0 ? (
                <EmptyView
                    title={t('lineup.order.emptyTitle')}
                    message={t('lineup.order.emptyMessage')}
                    action={{ label: t('lineup.order.fill'), icon: 'auto-fix', onPress: fill }}
                />
            ) : (
                <Card rows style={styles.list}>
                    <Sortable.Grid
                        {...DRAG_FEEL}
                        data={batters}
                        keyExtractor={({ player }) => player.id}
                        scrollableRef={scroller}
                        onDragStart={haptics.tap}
                        onOrderChange={haptics.select}
                        onDragEnd={({ key, toIndex }) => edit((current) => moveBatter(current, key, toIndex))}
                        renderItem={({ item }) => (
                            <BatterRow
                                {...item}
                                name={names[item.player.id]}
                                uniform={uniform}
                                height={rowHeight}
                                locked={isSpotLocked(lineup, item.player.id)}
                                reason={reasons.get(item.player.id)}
                                onPress={setOpenId}
                                onStep={step}
                            />
                        )}
                    />
                </Card>
            )}
            {openBatter && <BatterSheet batter={openBatter} onClose={() => setOpenId(undefined)} />}
        </Animated.ScrollView>
    );
});

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.md, paddingTop: space.sm },
    // The lifted row is a little wider than the card.
    list: { overflow: 'visible' },
});
