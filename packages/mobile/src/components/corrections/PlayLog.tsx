import { playLog, type Game, type LogHalf, type LogRow } from '@rosinbook/shared/game';
import { radius, space } from '@rosinbook/shared/theme';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGameTeam } from '../../state/games/useGameTeam';
import { makeStyles } from '../../styles/theme';
import { AppText, EmptyView, Notice, Sheet } from '../common';
import { EditorPane } from './EditorPane';
import { HalfHeading } from './HalfHeading';
import { PlayEditor } from './PlayEditor';
import { PlayRow, rowText } from './PlayRow';
import { useNames } from './useNames';

/** Without a row, the half's heading. */
interface Item {
    half: LogHalf;
    row?: LogRow;
}

const newestFirst = (halves: LogHalf[]): Item[] =>
    halves.flatMap((half) => [...half.rows.map((row) => ({ half, row })), { half }]).reverse();

interface Props {
    game: Game;
    /** The editor gets a column of its own in place of a sheet. */
    editorBeside?: boolean;
}

/** Every play, the latest on top. A tap opens its editor. It fills its parent and scrolls. */
export function PlayLog({ game, editorBeside }: Props): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    const { nameOf } = useNames(game);
    const teams = { us: useGameTeam(game).name, them: game.opponent };
    const [editedId, setEditedId] = useState<number>();

    const items = newestFirst(playLog(game));
    const misfits = items.flatMap(({ row }) => (row?.misfit ? row.step.id : []));
    const edited = items.find(({ row }) => row && row.step.id === editedId)?.row;

    const renderItem = ({ item: { half, row } }: { item: Item }): ReactElement =>
        row ? (
            <View style={[styles.row, row === half.rows.at(-1) && styles.top, row === half.rows[0] && styles.bottom]}>
                <PlayRow {...rowText(row, t, nameOf)} onPress={setEditedId} />
            </View>
        ) : (
            <HalfHeading inning={half.inning} half={half.half} team={teams[half.batting]} runs={half.runs} />
        );

    const list = (
        <View style={styles.log} testID="play-log">
            {misfits.length > 0 && (
                <Notice
                    tone="warning"
                    message={t('corrections.misfitCount', { count: misfits.length })}
                    action={{ label: t('corrections.review'), onPress: () => setEditedId(misfits.at(-1)) }}
                    style={styles.notice}
                />
            )}
            <FlashList
                data={items}
                renderItem={renderItem}
                keyExtractor={({ half, row }) => (row ? String(row.step.id) : `${half.inning}${half.half}`)}
                getItemType={({ row }) => (row ? 'row' : 'heading')}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={{ paddingBottom: bottom + space.lg }}
                ListHeaderComponent={
                    misfits.length > 0 || editorBeside ? null : (
                        <AppText variant="caption" color="muted" style={styles.hint}>
                            {t(items.length > 0 ? 'corrections.hint' : 'corrections.emptyMessage')}
                        </AppText>
                    )
                }
            />
        </View>
    );
    const editor = edited && (
        <PlayEditor
            key={editedId}
            game={game}
            row={edited}
            Frame={editorBeside ? EditorPane : Sheet}
            onOpen={setEditedId}
            onAccepted={() => setEditedId(misfits.findLast((id) => id !== editedId))}
            onClose={() => setEditedId(undefined)}
        />
    );

    return (
        <View style={[styles.log, editorBeside && styles.columns]}>
            {list}
            {editorBeside ? (
                <View style={styles.log}>
                    {editor ?? <EmptyView title={t('corrections.pickTitle')} message={t('corrections.hint')} />}
                </View>
            ) : (
                editor
            )}
        </View>
    );
}

// The list draws one row at a time, so each carries its part of the half's card.
const useStyles = makeStyles((palette) => ({
    log: { flex: 1 },
    columns: { flexDirection: 'row', gap: space.md },
    notice: { marginBottom: space.xs },
    hint: { paddingHorizontal: space.xs },
    row: { backgroundColor: palette.surface, borderColor: palette.hairline, borderWidth: 1, borderTopWidth: 0 },
    top: { borderTopWidth: 1, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
    bottom: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
}));
