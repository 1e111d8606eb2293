import type { TextKey } from '@rosinbook/shared/i18n';
import type { ImportEdits, NumberProblem, PlannedPlayer } from '@rosinbook/shared/rosterImport';
import { space } from '@rosinbook/shared/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ListRow, TextBox } from '../common';
import { dotted } from '../games/dotted';

const PROBLEMS = {
    missing: 'data.import.problem.missing',
    outOfRange: 'common.errors.numberRange',
    taken: 'common.errors.numberTaken',
} as const satisfies Record<NumberProblem, TextKey>;

export function PlannedRow({
    planned,
    onEdit,
}: {
    planned: PlannedPlayer;
    onEdit: (edit: ImportEdits[number]) => void;
}): ReactElement {
    const { t } = useTranslation();
    const { fields, number, numberAsWritten, unknown, outcome, problem, leftOut } = planned;
    const { name, positions, bats, throws } = fields;
    const [initialNumber] = useState(String(number ?? numberAsWritten));

    return (
        <View>
            <ListRow
                role="checkbox"
                aria-checked={!leftOut}
                aria-label={name}
                leading={
                    <Icon name={leftOut ? 'checkbox-blank-outline' : 'checkbox-marked'} color={leftOut ? 'muted' : 'primary'} />
                }
                title={name}
                detail={dotted(
                    t(`data.import.outcome.${outcome}`),
                    ...positions,
                    bats && t(`baseball.bats.${bats}`),
                    throws && t(`baseball.throws.${throws}`)
                )}
                onPress={() => onEdit({ leftOut: !leftOut })}
                action={
                    <TextBox
                        aria-label={t('data.import.numberOf', { name })}
                        placeholder="#"
                        inputMode="numeric"
                        selectTextOnFocus
                        defaultValue={initialNumber}
                        invalid={problem !== undefined}
                        onChangeText={(typed) => onEdit({ number: typed })}
                        style={styles.number}
                    />
                }
            />
            {problem && (
                <AppText variant="caption" color="out" align="right" style={styles.remark}>
                    {t(PROBLEMS[problem])}
                </AppText>
            )}
            {unknown.length > 0 && (
                <AppText variant="caption" color="warning" align="right" numberOfLines={2} style={styles.remark}>
                    {t('data.import.unknown', { words: unknown.join(', ') })}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    number: { width: 60, minHeight: 44, marginRight: space.sm, paddingHorizontal: 0, textAlign: 'center' },
    remark: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
