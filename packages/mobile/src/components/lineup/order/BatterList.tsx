import { battersInOrder, isSpotLocked, moveBatter, orderReasons, stepBatter } from '@rosinbook/shared/lineup';
import { radius, space } from '@rosinbook/shared/theme';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { haptics } from '../../../services/haptics';
import { useOpenLineup } from '../../../state/lineups/useOpenLineup';
import { makeStyles } from '../../../styles/theme';
import { useScrollLock } from '../../field/drag/useScrollLock';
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

export function BatterList(): ReactElement {
    const styles = useStyles();
    const list = useRef<View>(null);
    useScrollLock(list);
    const scroller = useAnimatedRef<Animated.ScrollView>();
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
            <View ref={list} style={styles.list}>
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
            </View>
            {openBatter && <BatterSheet batter={openBatter} onClose={() => setOpenId(undefined)} />}
        </Animated.ScrollView>
    );
}

const useStyles = makeStyles((palette) => ({
    content: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.sm },
    // Not a Card, which would clip the lifted row.
    list: { borderRadius: radius.md, borderWidth: 1, borderColor: palette.hairline, backgroundColor: palette.surface },
}));
