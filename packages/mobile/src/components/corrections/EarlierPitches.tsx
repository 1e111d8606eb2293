import { isPitch, missedPitches, type JournalEvent, type LogRow } from '@rosinbook/shared/game';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow, SectionLabel } from '../common';

/** The pitches of a turn before its last: a tap removes one or adds one. */
export function EarlierPitches({ row, onChoose }: { row: LogRow; onChoose: (event: JournalEvent) => void }): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            <SectionLabel>{t('corrections.earlierPitches')}</SectionLabel>
            <ChipRow label={t('corrections.earlierPitches')}>
                {row.pitches.map(({ id, event }, index) => {
                    const pitch = isPitch(event) ? t(`corrections.pitches.${event.type}`) : '';
                    return (
                        <Chip
                            key={id}
                            icon="close"
                            label={pitch}
                            accessibilityLabel={t('corrections.removePitch', { number: index + 1, pitch })}
                            onPress={() => onChoose({ type: 'DELETE', targets: [id] })}
                        />
                    );
                })}
                {missedPitches(row).map(({ type, event }) => (
                    <Chip
                        key={type}
                        icon="plus"
                        label={t(`corrections.pitches.${type}`)}
                        accessibilityLabel={t('corrections.addPitch', { pitch: t(`corrections.pitches.${type}`) })}
                        onPress={() => onChoose(event)}
                        style={styles.add}
                    />
                ))}
            </ChipRow>
        </>
    );
}

const styles = StyleSheet.create({ add: { borderStyle: 'dashed', backgroundColor: 'transparent' } });
