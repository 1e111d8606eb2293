import { FORMATIONS } from '@rosinbook/shared/lineup';
import { clearBoard, isBlank, isMarker, shownStrokes, type Tactic, type Tool } from '@rosinbook/shared/tactics';
import { space } from '@rosinbook/shared/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTeamSelector } from '../../hooks/useActiveTeam';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useAppDispatch } from '../../state/hooks';
import { selectPlaybook } from '../../state/tactics/selectors';
import { changeBackdrop, changeBoard } from '../../state/tactics/thunks';
import { AppText, Button, IconButton, NARROW_MAX_WIDTH, Segmented } from '../common';
import { BackdropSwitches } from './BackdropSwitches';
import { boardSizeWithin } from './boardSize';
import { DrawingSurface } from './DrawingSurface';
import { PlayShelf } from './PlayShelf';
import { TacticExport } from './TacticExport';

const HINT_HEIGHT = 52;
/** Leaves an upright tablet room for the shelf of plays. */
const WIDEST_BOARD = 720;

function hintFor(tool: Tool): 'line' | 'curve' | 'marker' | 'eraser' {
    if (tool === 'curve' || tool === 'eraser') return tool;
    return isMarker(tool) ? 'marker' : 'line';
}

interface Props {
    tactic: Tactic;
    tool: Tool;
    color: string;
    onBrowse: () => void;
}

function BoardActions({ tactic, onBrowse }: Pick<Props, 'tactic' | 'onBrowse'>): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const plays = useTeamSelector(selectPlaybook);
    const [sharing, setSharing] = useState(false);
    if (isBlank(tactic)) {
        return <Button kind="text" compact label={t(plays.length > 0 ? 'tactics.plays' : 'tactics.examples')} onPress={onBrowse} />;
    }
    return (
        <>
            <IconButton
                icon="broom"
                color="primary"
                label={t('tactics.clear')}
                disabled={shownStrokes(tactic).length === 0}
                onPress={() => dispatch(changeBoard(clearBoard))}
            />
            <IconButton icon="export-variant" color="primary" label={t('tactics.share')} onPress={() => setSharing(true)} />
            {sharing && <TacticExport tactic={tactic} onClose={() => setSharing(false)} />}
        </>
    );
}

/** The field, as large as the screen allows, with the controls around it. Nothing here scrolls under a drawing finger. */
export function BoardStage({ tactic, tool, color, onBrowse }: Props): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [room, onLayout] = useMeasuredSize();
    const size =
        room && boardSizeWithin({ width: Math.min(WIDEST_BOARD, room.width - 2 * space.md), height: room.height - HINT_HEIGHT });

    return (
        <>
            <View style={styles.formations}>
                <Segmented
                    label={t('lineup.formation.label')}
                    options={FORMATIONS.map((value) => ({ value, label: t(`lineup.formation.${value}`) }))}
                    value={tactic.showsFielders ? tactic.formation : undefined}
                    onChange={(formation) => dispatch(changeBackdrop({ formation, showsFielders: true }))}
                />
            </View>
            <View testID="board-stage" onLayout={onLayout} style={styles.stage}>
                {size && (
                    <>
                        <View style={size}>
                            <DrawingSurface tactic={tactic} tool={tool} color={color} {...size} />
                            <BackdropSwitches backdrop={tactic} />
                        </View>
                        <View style={[styles.hintRow, { maxWidth: Math.max(size.width + 2 * space.md, NARROW_MAX_WIDTH) }]}>
                            <AppText
                                variant="caption"
                                color="muted"
                                numberOfLines={3}
                                maxFontSizeMultiplier={1.15}
                                style={styles.hint}
                            >
                                {t(`tactics.hints.${hintFor(tool)}`)}
                            </AppText>
                            <BoardActions tactic={tactic} onBrowse={onBrowse} />
                        </View>
                        <PlayShelf room={room.height - size.height - HINT_HEIGHT} />
                    </>
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    formations: {
        width: '100%',
        maxWidth: NARROW_MAX_WIDTH,
        alignSelf: 'center',
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    stage: { flex: 1, alignItems: 'center', overflow: 'hidden' },
    hintRow: {
        width: '100%',
        height: HINT_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: space.lg,
        paddingRight: space.xs,
    },
    hint: { flex: 1 },
});
