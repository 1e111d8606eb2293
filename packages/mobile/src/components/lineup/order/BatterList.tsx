import { battersInOrder, isSpotLocked, moveBatter, orderReasons, stepBatter } from '@rosinbook/shared/lineup';
import { radius, space } from '@rosinbook/shared/theme';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useWideLayout } from '../../../hooks/useWideLayout';
import { haptics } from '../../../services/haptics';
import { useOpenLineup } from '../../../state/lineups/useOpenLineup';
import { makeStyles } from '../../../styles/theme';
import { useScrollLock } from '../../field/drag/useScrollLock';
import { useDefense } from '../useDefense';
import { BatterRow } from './BatterRow';
import { BatterSheet } from './BatterSheet';
import { OrderOptions } from './OrderOptions';

const MIN_ROW_HEIGHT = 58;
/** A shorter order keeps the row height of a complete one. */
const MIN_ROW_COUNT = 9;
/** The padding above the options, the gap below them, and the list's two borders. */
const LIST_INSET = 2 * space.sm + 2;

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
    const isWide = useWideLayout();
    const [paneSize, onPaneLayout] = useMeasuredSize();
    const [optionsSize, onOptionsLayout] = useMeasuredSize();
    const [openId, setOpenId] = useState<string>();
    const step = useCallback(
        (playerId: string, direction: -1 | 1) => edit((current) => stepBatter(current, playerId, direction)),
        [edit]
    );

    const batters = battersInOrder(lineup, players);
    const reasons = orderReasons(lineup, players);
    const openBatter = batters.find(({ player }) => player.id === openId);
    // On a tablet the rows grow to fill the pane, so that both columns end together.
    const listHeight = isWide && paneSize && optionsSize ? paneSize.height - optionsSize.height - LIST_INSET : 0;
    const rowHeight = Math.max(MIN_ROW_HEIGHT, Math.floor(listHeight / Math.max(MIN_ROW_COUNT, batters.length)));

    return (
        <Animated.ScrollView ref={scroller} onLayout={onPaneLayout} contentContainerStyle={styles.content}>
            <View onLayout={onOptionsLayout} style={styles.options}>
                <OrderOptions />
            </View>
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
    options: { gap: space.sm },
    // Not a Card, which would clip the lifted row.
    list: { borderRadius: radius.md, borderWidth: 1, borderColor: palette.hairline, backgroundColor: palette.surface },
}));
