import type { TextKey } from '@rosinbook/shared/i18n';
import type { NumberErrorCode, PlannedRow, RowEdit } from '@rosinbook/shared/rosterImport';
import { space } from '@rosinbook/shared/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ListRow, TextBox } from '../common';
import { dotted } from '../games/dotted';

const NUMBER_ERROR_KEYS = {
    missing: 'data.import.numberError.missing',
    outOfRange: 'common.errors.numberRange',
    duplicate: 'common.errors.numberTaken',
} as const satisfies Record<NumberErrorCode, TextKey>;

export function PreviewRow({ row, onEdit }: { row: PlannedRow; onEdit: (edit: RowEdit) => void }): ReactElement {
    const { t } = useTranslation();
    const { fields, number, rawNumber, unrecognizedTokens, action, numberError, isExcluded } = row;
    const { name, positions, bats, throws } = fields;
    const [initialNumber] = useState(String(number ?? rawNumber));

    return (
        <View>
            <ListRow
                role="checkbox"
                aria-checked={!isExcluded}
                aria-label={name}
                leading={
                    <Icon
                        name={isExcluded ? 'checkbox-blank-outline' : 'checkbox-marked'}
                        color={isExcluded ? 'muted' : 'primary'}
                    />
                }
                title={name}
                detail={dotted(
                    t(`data.import.action.${action}`),
                    ...positions,
                    bats && t(`baseball.bats.${bats}`),
                    throws && t(`baseball.throws.${throws}`)
                )}
                onPress={() => onEdit({ isExcluded: !isExcluded })}
                action={
                    <TextBox
                        aria-label={t('data.import.numberOf', { name })}
                        placeholder="#"
                        inputMode="numeric"
                        selectTextOnFocus
                        defaultValue={initialNumber}
                        invalid={numberError !== undefined}
                        onChangeText={(text) => onEdit({ rawNumber: text })}
                        style={styles.number}
                    />
                }
            />
            {numberError && (
                <AppText variant="caption" color="out" align="right" style={styles.message}>
                    {t(NUMBER_ERROR_KEYS[numberError])}
                </AppText>
            )}
            {unrecognizedTokens.length > 0 && (
                <AppText variant="caption" color="warning" align="right" numberOfLines={2} style={styles.message}>
                    {t('data.import.unrecognized', { words: unrecognizedTokens.join(', ') })}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    number: { width: 60, minHeight: 44, marginRight: space.sm, paddingHorizontal: 0, textAlign: 'center' },
    message: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
