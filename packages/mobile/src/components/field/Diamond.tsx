import { FORMATION_POINTS } from '@rosinbook/shared/field';
import type { Player, Position } from '@rosinbook/shared/roster';
import { brand, radius, space } from '@rosinbook/shared/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../common';
import { Coverage, CoverageSwitch } from './Coverage';
import { holderOf, shownPositions, type Defense } from './defense';
import type { SlotPoint } from './drag/dropTarget';
import { SlotHalo } from './drag/SlotHalo';
import type { DragSession } from './drag/useDragSession';
import type { EditorLayout } from './editorLayout';
import { EmptySlot } from './EmptySlot';
import { Field } from './Field';
import { Fielder } from './Fielder';
import { ShiftTrails } from './ShiftTrails';

interface Props {
    defense: Defense;
    layout: EditorLayout;
    slots: readonly SlotPoint[];
    session: DragSession;
    lifted?: Player;
    onPress: (position: Position) => void;
}

export function Diamond({ defense, layout, slots, session, lifted, onPress }: Props): ReactElement {
    const { t } = useTranslation();
    const [showsCoverage, setShowsCoverage] = useState(false);
    const { field, tokenSize } = layout;
    const { width, height, frame } = field;
    const { fieldRef, target } = session;
    const positions = shownPositions(defense);
    const vacant = positions.filter((position) => !holderOf(defense, position));
    const begun = vacant.length < positions.length;
    const open = begun ? vacant.filter((position) => position !== 'DH' || defense.dh === 'required') : [];

    return (
        <View
            ref={fieldRef}
            collapsable={false}
            role="group"
            aria-label={t('lineup.field.label')}
            style={[styles.park, { width, height }]}
        >
            <Field view="whole" width={width} height={height} />
            {begun && showsCoverage && <Coverage defense={defense} {...field} />}
            <ShiftTrails formation={defense.formation} {...field} />
            {lifted &&
                slots.map((slot) => (
                    <SlotHalo
                        key={slot.position}
                        slot={slot}
                        tokenSize={tokenSize}
                        own={lifted.positions.includes(slot.position)}
                        target={target}
                    />
                ))}
            {positions.map((position) => {
                const player = holderOf(defense, position);
                const slot = { position, frame, onPress };
                // Keyed by player, so that the one displaced by a swap runs to his new position.
                return player ? (
                    <Fielder
                        key={`player ${player.id}`}
                        {...slot}
                        defense={defense}
                        player={player}
                        session={session}
                        lifted={player.id === lifted?.id}
                    />
                ) : (
                    <EmptySlot
                        key={position}
                        {...slot}
                        point={FORMATION_POINTS[defense.formation][position]}
                        urgent={open.includes(position)}
                    />
                );
            })}
            {open.length > 0 && (
                <View style={styles.openCount}>
                    <Badge tone="warning" icon="alert-outline" label={t('lineup.field.openCount', { count: open.length })} />
                </View>
            )}
            {begun && <CoverageSwitch value={showsCoverage} onChange={setShowsCoverage} />}
        </View>
    );
}

const styles = StyleSheet.create({
    park: { borderRadius: radius.md, overflow: 'hidden', backgroundColor: brand.surround },
    openCount: { position: 'absolute', left: space.xs, top: space.xs },
});
