import { FORMATION_POINTS, toPixels } from '@rosinbook/shared/field';
import { FORMATIONS } from '@rosinbook/shared/lineup';
import type { Player, Position } from '@rosinbook/shared/roster';
import { space } from '@rosinbook/shared/theme';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMeasuredSize, type Size } from '../../hooks/useMeasuredSize';
import { Segmented } from '../common';
import { Bench } from './Bench';
import { BenchSheet } from './BenchSheet';
import { shownPositions, type Defense, type DefenseActions } from './defense';
import { Diamond } from './Diamond';
import { CarriedToken } from './drag/CarriedToken';
import { useDragSession } from './drag/useDragSession';
import { useScrollLock } from './drag/useScrollLock';
import { editorLayout, RAIL_WIDTH } from './editorLayout';
import { FieldHint } from './FieldHint';
import { PositionSheet } from './PositionSheet';

interface Props extends DefenseActions {
    defense: Defense;
    /** A narrow column of buttons beside the field, for a screen too short to have them under it. */
    rail?: ReactElement;
}

function SizedEditor({ defense, rail, room, ...actions }: Props & { room: Size }): ReactElement {
    const { t } = useTranslation();
    const [openPosition, setOpenPosition] = useState<Position>();
    const [openPlayer, setOpenPlayer] = useState<Player>();
    const { formation } = defense;
    const positions = shownPositions(defense);
    const hasFormationSwitch = actions.onFormationChange !== undefined;
    const hasRail = rail !== undefined;

    const layout = useMemo(() => editorLayout(room, hasFormationSwitch, hasRail), [room, hasFormationSwitch, hasRail]);
    const zones = useMemo(
        () => ({
            slots: positions.map((position) => ({
                position,
                ...toPixels(layout.field.frame, FORMATION_POINTS[formation][position]),
            })),
            reach: layout.tokenSize,
        }),
        [positions, layout, formation]
    );
    const [session, liftedId] = useDragSession(zones, actions.onMove);
    const { editorRef } = session;
    useScrollLock(editorRef, session.zones);
    const lifted = defense.players.find(({ id }) => id === liftedId);

    const formationSwitch = actions.onFormationChange && (
        <View style={layout.isSwitchBelowField ? styles.switchBelow : styles.switchAbove}>
            <Segmented
                label={t('lineup.formation.label')}
                options={FORMATIONS.map((value) => ({ value, label: t(`lineup.formation.${value}`) }))}
                value={formation}
                onChange={actions.onFormationChange}
            />
        </View>
    );

    return (
        <View ref={editorRef} collapsable={false} style={styles.fill}>
            <ScrollView alwaysBounceVertical={false} style={styles.scroller} contentContainerStyle={styles.content}>
                {!layout.isSwitchBelowField && formationSwitch}
                <View style={styles.fieldRow}>
                    <Diamond
                        defense={defense}
                        layout={layout}
                        slots={zones.slots}
                        session={session}
                        lifted={lifted}
                        onPress={setOpenPosition}
                    />
                    {rail && <View style={styles.rail}>{rail}</View>}
                </View>
                {layout.isSwitchBelowField && formationSwitch}
                <FieldHint defense={defense} compact={layout.cramped} />
            </ScrollView>
            <Bench defense={defense} layout={layout} session={session} lifted={lifted} onPress={setOpenPlayer} />
            {lifted && <CarriedToken player={lifted} uniform={defense.uniform} size={layout.tokenSize} session={session} />}
            {openPosition && (
                <PositionSheet
                    position={openPosition}
                    defense={defense}
                    actions={actions}
                    onClose={() => setOpenPosition(undefined)}
                />
            )}
            {openPlayer && (
                <BenchSheet player={openPlayer} defense={defense} actions={actions} onClose={() => setOpenPlayer(undefined)} />
            )}
        </View>
    );
}

/** The diamond and bench, edited by drags or taps. It fills its parent, which must not scroll. */
export function DefenseEditor(props: Props): ReactElement {
    const [room, onLayout] = useMeasuredSize();
    return (
        <View testID="defense-editor" onLayout={onLayout} style={styles.fill}>
            {room && <SizedEditor {...props} room={room} />}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    scroller: { flexGrow: 0 },
    content: { paddingHorizontal: space.md, paddingTop: space.sm },
    switchAbove: { marginBottom: space.sm },
    switchBelow: { marginVertical: space.xs },
    fieldRow: { flexDirection: 'row' },
    rail: { width: RAIL_WIDTH, paddingLeft: space.xs },
});
