import type { Choice, JournalEvent, NameOf, PlayPanel } from '@rosinbook/shared/game';
import { space } from '@rosinbook/shared/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, FIVE_COLUMN_CHIP_STYLE, SectionLabel } from '../common';

interface Props {
    panel: PlayPanel;
    nameOf: NameOf;
    onChoose: (event: JournalEvent) => void;
}

/** Every way to adjust a play, in rows that wrap: its variants, each runner's bases and marks, and who made an error. */
export function PlayChoices({ panel: { variants, runners, fielders }, nameOf, onChoose }: Props): ReactElement {
    const { t } = useTranslation();
    const switchChip = ({ id, selected, event }: Choice): ReactElement => (
        <Chip key={id} label={t(`plays.choices.${id}`)} selected={selected} onPress={() => onChoose(event)} />
    );

    return (
        <View style={styles.sections}>
            {variants.length > 0 && (
                <Section title={t('live.panel.variants')}>
                    <ChipRow label={t('live.panel.variants')}>{variants.map(switchChip)}</ChipRow>
                </Section>
            )}
            {runners.map(({ playerId, from, bases, marks }) => (
                <Section key={from} testID={`choices-${from}`} title={nameOf(playerId)}>
                    {bases.length > 1 && (
                        <ChipRow exclusive label={nameOf(playerId)}>
                            {bases.map(({ id, selected, event }) => (
                                <Chip
                                    key={id}
                                    exclusive
                                    label={t(`plays.choices.${id}`)}
                                    selected={selected}
                                    onPress={() => selected || onChoose(event)}
                                    style={styles.base}
                                />
                            ))}
                        </ChipRow>
                    )}
                    {marks.length > 0 && <ChipRow label={nameOf(playerId)}>{marks.map(switchChip)}</ChipRow>}
                </Section>
            ))}
            {fielders.map((row, index) => {
                const title = t(index === 0 ? 'live.panel.errorBy' : 'live.panel.secondErrorBy');
                return (
                    <Section key={index} title={title}>
                        <ChipRow label={title}>
                            {row.map(({ id, selected, event }) => (
                                <Chip
                                    key={id}
                                    label={id}
                                    selected={selected}
                                    onPress={() => onChoose(event)}
                                    style={FIVE_COLUMN_CHIP_STYLE}
                                />
                            ))}
                        </ChipRow>
                    </Section>
                );
            })}
        </View>
    );
}

function Section({ title, testID, children }: PropsWithChildren<{ title: string; testID?: string }>): ReactElement {
    return (
        <View testID={testID} style={styles.section}>
            <SectionLabel>{title}</SectionLabel>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    sections: { gap: space.lg },
    section: { gap: space.sm },
    base: { flex: 1, paddingHorizontal: 0 },
});
