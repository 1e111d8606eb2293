import { radius, space, toneColors, type Tone } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
    onDismiss?: () => void;
}

export function OfferRow({ offer, height }: { offer: Offer; height: number }): ReactElement {
    const { t } = useTranslation();
    const { message, tone = 'primary', action, onDismiss } = offer;
    return (
        <View role="alert" style={[styles.row, { height }]}>
            <View style={[styles.ground, { backgroundColor: toneColors(usePalette(), tone).fill }]} />
            <AppText variant="label" color={tone} numberOfLines={2} maxFontSizeMultiplier={1.1} style={styles.message}>
                {message}
            </AppText>
            {action && <PanelButton solid {...action} />}
            {onDismiss && <IconButton icon="close" color={tone} label={t('live.panel.dismiss')} onPress={onDismiss} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    ground: { position: 'absolute', inset: CELL_INSET, borderRadius: radius.sm },
    message: { flex: 1, paddingLeft: space.md, paddingRight: space.xs, fontSize: 13, lineHeight: 16 },
});
