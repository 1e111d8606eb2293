import type { LogHalf, LogRow, NameOf } from '@rosinbook/shared/game';
import type { TeamNames } from '@rosinbook/shared/scoreboard';
import { radius, space } from '@rosinbook/shared/theme';
import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import { makeStyles } from '../../styles/theme';
import { AppText } from '../common';
import { HalfHeading } from './HalfHeading';
import { PlayRow } from './PlayRow';

/** An item without `row` is the heading of `half`. */
interface Item {
    half: LogHalf;
    row?: LogRow;
}

interface Props extends TeamNames {
    halves: LogHalf[];
    nameOf: NameOf;
    hint?: string;
    onPressRow: (stepId: number) => void;
}

const listItemsNewestFirst = (halves: LogHalf[]): Item[] =>
    halves.flatMap((half) => [...half.rows.map((row) => ({ half, row })), { half }]).reverse();

const listRowValues = (halves: LogHalf[]): unknown[] =>
    halves.flatMap(({ rows }) => rows.flatMap(({ step, misfit }) => [step, misfit]));

/** `halves` is rebuilt for every journal entry, so it is compared by its rows. */
function arePropsEqual({ halves: previousHalves, ...previous }: Props, { halves: nextHalves, ...next }: Props): boolean {
    return shallowEqual(previous, next) && shallowEqual(listRowValues(previousHalves), listRowValues(nextHalves));
}

export const PlayLogList = memo(function PlayLogList({ halves, nameOf, hint, onPressRow, ...teamNames }: Props): ReactElement {
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();

    const renderItem = ({ item: { half, row } }: { item: Item }): ReactElement =>
        row ? (
            <View style={[styles.row, row === half.rows.at(-1) && styles.top, row === half.rows[0] && styles.bottom]}>
                <PlayRow step={row.step} misfit={row.misfit} nameOf={nameOf} onPress={onPressRow} />
            </View>
        ) : (
            <HalfHeading inning={half.inning} half={half.half} team={teamNames[half.batting]} runs={half.runs} />
        );

    return (
        <FlashList
            data={listItemsNewestFirst(halves)}
            renderItem={renderItem}
            keyExtractor={({ half, row }) => (row ? String(row.step.id) : `${half.inning}${half.half}`)}
            getItemType={({ row }) => (row ? 'row' : 'heading')}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom: bottom + space.lg }}
            ListHeaderComponent={
                hint ? (
                    <AppText variant="caption" color="muted" style={styles.hint}>
                        {hint}
                    </AppText>
                ) : null
            }
        />
    );
}, arePropsEqual);

// The list renders rows separately, so each row draws its own part of the half's card.
const useStyles = makeStyles((palette) => ({
    hint: { paddingHorizontal: space.xs },
    row: { backgroundColor: palette.surface, borderColor: palette.hairline, borderWidth: 1, borderTopWidth: 0 },
    top: { borderTopWidth: 1, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
    bottom: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
}));
