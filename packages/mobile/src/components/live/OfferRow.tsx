import { radius, space, toneColors, type Tone } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../styles/theme';
import { AppText, IconButton } from '../common';
import { CELL_INSET } from './liveLayout';
import { PanelButton } from './PanelButton';

/** Something that the panel says or suggests. Scoring on declines it. */
export interface Offer {
    message: string;
    tone?: Tone;
    action?: { label: string; onPress: () => void };
    /** Opens a screen with what `message` has no room for. */
    details?: { label: string; onPress: () => void };
}

export function OfferRow({ offer, height }: { offer: Offer; height: number }): ReactElement {
    const { message, tone = 'primary', action, details } = offer;
    return (
        <View role="alert" style={[styles.row, { height }]}>
            <View style={[styles.ground, { backgroundColor: toneColors(usePalette(), tone).fill }]} />
            <AppText variant="label" color={tone} numberOfLines={2} maxFontSizeMultiplier={1.1} style={styles.message}>
                {message}
            </AppText>
            {details && <IconButton icon="table-account" color={tone} {...details} />}
            {action && <PanelButton solid {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    ground: { position: 'absolute', inset: CELL_INSET, borderRadius: radius.sm },
    message: { flex: 1, paddingLeft: space.md, paddingRight: space.xs, fontSize: 13, lineHeight: 16 },
});
