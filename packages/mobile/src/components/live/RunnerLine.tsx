import { space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../common';
import { PANEL_EDGE, type LiveLayout } from './liveLayout';
import { CHIP_TEXT_SCALE, PanelChip, type ChipSpec } from './PanelChip';

/** Of the row's width; the name has the rest. */
const CHIPS_SHARE = { usual: 0.72, manyMarks: 0.8 };

interface Props {
    name: string;
    chips: readonly ChipSpec[];
    layout: LiveLayout;
    /** Set when other runners share this row. */
    onNextRunner?: () => void;
}

/** A runner and his chips. They stand to the right, so that a base is in the same column for everyone. */
export function RunnerLine({ name, chips, layout, onNextRunner }: Props): ReactElement {
    const { t } = useTranslation();
    const areBases = chips[0]?.role === 'radio';
    const columns = Math.max(chips.length, areBases ? 5 : 3);
    const share = !areBases && columns > 3 ? CHIPS_SHARE.manyMarks : CHIPS_SHARE.usual;
    const width = Math.max(TOUCH_TARGET, ((layout.width - 2 * PANEL_EDGE) * share) / columns);
    const label = (
        <AppText
            variant="label"
            color={onNextRunner ? 'primary' : 'text'}
            numberOfLines={2}
            maxFontSizeMultiplier={CHIP_TEXT_SCALE}
            style={styles.text}
        >
            {name}
        </AppText>
    );

    return (
        <View style={[styles.row, { height: layout.rowHeight }]}>
            {onNextRunner ? (
                <Touchable
                    testID="next-runner"
                    aria-label={t('live.panel.nextRunner', { name })}
                    onPress={onNextRunner}
                    style={styles.name}
                >
                    {label}
                    <Icon name="unfold-more-horizontal" size={18} color="primary" />
                </Touchable>
            ) : (
                <View style={styles.name}>{label}</View>
            )}
            <View role={areBases ? 'radiogroup' : 'group'} aria-label={name} style={styles.row}>
                {chips.map((chip) => (
                    <PanelChip key={chip.label} chip={chip} width={width} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    name: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: space.sm },
    text: { flexShrink: 1 },
});
