import type { GameSummary } from '@rosinbook/shared/game';
import { firstOfMonth } from '@rosinbook/shared/schedule';
import { space } from '@rosinbook/shared/theme';
import { dayOf, type Day } from '@rosinbook/shared/time';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWideLayout } from '../../../hooks/useWideLayout';
import { useDateFormat } from '../../../i18n/useDateFormat';
import type { GameHeading } from '../../../state/games/selectors';
import { CONTENT_MAX_WIDTH, FAB_CLEARANCE, SectionLabel } from '../../common';
import { FinalGameCard } from './FinalGameCard';
import { UnfinishedGameCard } from './UnfinishedGameCard';

/** A month's heading goes by its first day. */
type Item = GameSummary | Day;

function underMonths(oldestFirst: readonly GameSummary[]): Item[] {
    const items = [...oldestFirst].reverse().flatMap((game) => [firstOfMonth(dayOf(game.date)), game]);
    return [...new Set(items)];
}

const runningFirst = (oldestFirst: readonly GameHeading[]): GameHeading[] =>
    [...oldestFirst].reverse().sort((one, other) => Number(other.state === 'inProgress') - Number(one.state === 'inProgress'));

function MonthHeading({ month }: { month: Day }): ReactElement {
    const formatDate = useDateFormat();
    return (
        <View style={styles.heading}>
            <SectionLabel>{formatDate(month, 'monthAndYear')}</SectionLabel>
        </View>
    );
}

export function GamesList({ unfinished, finals }: { unfinished: GameHeading[]; finals: GameSummary[] }): ReactElement {
    const columns = useWideLayout() ? 2 : 1;
    const items = useMemo(() => underMonths(finals), [finals]);
    return (
        <View style={styles.list}>
            <FlashList
                data={items}
                numColumns={columns}
                keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
                getItemType={(item) => typeof item}
                overrideItemLayout={(layout, item) => {
                    layout.span = typeof item === 'string' ? columns : 1;
                }}
                renderItem={({ item }) =>
                    typeof item === 'string' ? <MonthHeading month={item} /> : <FinalGameCard game={item} />
                }
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.content}
                ListHeaderComponent={
                    <View style={unfinished.length > 0 && styles.unfinished}>
                        {runningFirst(unfinished).map(({ id }) => (
                            <UnfinishedGameCard key={id} id={id} />
                        ))}
                    </View>
                }
            />
        </View>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
    content: { paddingHorizontal: space.sm, paddingBottom: FAB_CLEARANCE },
    unfinished: { paddingTop: space.sm },
    heading: { paddingHorizontal: space.sm, paddingTop: space.lg, paddingBottom: space.xs },
});
