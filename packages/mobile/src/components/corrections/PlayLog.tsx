import { isPitch, playLog, type Game, type LogHalf } from '@rosinbook/shared/game';
import { space } from '@rosinbook/shared/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGameTeam } from '../../state/games/useGameTeam';
import { AppText, Card, EmptyView, Icon, Notice, Sheet } from '../common';
import { EditorPane } from './EditorPane';
import { PlayEditor } from './PlayEditor';
import { PlayLogList } from './PlayLogList';
import { useNames } from './useNames';

function omitPitchRows(halves: LogHalf[]): LogHalf[] {
    return halves
        .map((half) => ({ ...half, rows: half.rows.filter(({ step, misfit }) => misfit || !isPitch(step.event)) }))
        .filter(({ rows }) => rows.length > 0);
}

interface Props {
    game: Game;
    /** The editor gets a column of its own in place of a sheet. */
    editorBeside?: boolean;
    /** Omits the unfinished plate appearance, so that a pitch does not re-render the list. */
    completedPlaysOnly?: boolean;
}

/** Every play, the latest on top. A tap opens its editor. It fills its parent and scrolls. */
export function PlayLog({ game, editorBeside, completedPlaysOnly }: Props): ReactElement {
    const { t } = useTranslation();
    const { nameOf } = useNames(game);
    const team = useGameTeam(game);
    const [editedId, setEditedId] = useState<number>();

    const halves = completedPlaysOnly ? omitPitchRows(playLog(game)) : playLog(game);
    const rows = halves.flatMap((half) => half.rows);
    const misfitIds = rows.filter(({ misfit }) => misfit).map(({ step }) => step.id);
    const editedRow = rows.find(({ step }) => step.id === editedId);

    if (rows.length === 0) {
        return (
            <Card style={styles.empty}>
                <Icon name="format-list-text" size={32} color="muted" />
                <AppText variant="heading">{t('corrections.emptyTitle')}</AppText>
                <AppText variant="caption" color="muted" align="center">
                    {t('corrections.emptyMessage')}
                </AppText>
            </Card>
        );
    }

    const editor = editedRow && (
        <PlayEditor
            key={editedId}
            game={game}
            row={editedRow}
            Frame={editorBeside ? EditorPane : Sheet}
            onOpen={setEditedId}
            onAccepted={() => setEditedId(misfitIds.find((id) => id !== editedId))}
            onClose={() => setEditedId(undefined)}
        />
    );

    return (
        <View style={[styles.fill, editorBeside && styles.columns]}>
            <View style={styles.fill} testID="play-log">
                {misfitIds.length > 0 && (
                    <Notice
                        tone="warning"
                        message={t('corrections.misfitCount', { count: misfitIds.length })}
                        action={{ label: t('corrections.review'), onPress: () => setEditedId(misfitIds[0]) }}
                        style={styles.notice}
                    />
                )}
                <PlayLogList
                    halves={halves}
                    nameOf={nameOf}
                    us={team.name}
                    them={game.opponent}
                    hint={misfitIds.length > 0 || editorBeside ? undefined : t('corrections.hint')}
                    onPressRow={setEditedId}
                />
            </View>
            {editorBeside ? (
                <View style={styles.fill}>
                    {editor ?? <EmptyView title={t('corrections.pickTitle')} message={t('corrections.hint')} />}
                </View>
            ) : (
                editor
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    columns: { flexDirection: 'row', gap: space.md },
    notice: { marginBottom: space.xs },
    empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
