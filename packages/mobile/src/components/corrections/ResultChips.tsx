import type { PlateResult } from '@rosinbook/shared/game';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../common';

const KEYS = ['1B', '2B', '3B', 'HR', 'BB', 'K', 'OUT', 'E'] as const satisfies PlateResult[];

/** The other results are variants of a key's. */
const KEY_OF: Partial<Record<PlateResult, PlateResult>> = { IBB: 'BB', HBP: 'BB', CI: 'BB', SF: 'OUT', SH: 'OUT', FC: 'OUT' };

interface Props {
    /** Leave out when the chips add a play. */
    value?: PlateResult;
    onChoose: (result: PlateResult) => void;
}

/** The result keys, laid out as on the scoring screen. */
export function ResultChips({ value, onChoose }: Props): ReactElement {
    const { t } = useTranslation();
    const chosen = value && (KEY_OF[value] ?? value);
    return (
        <ChipRow label={t('corrections.result')} exclusive={chosen !== undefined}>
            {KEYS.map((result) => (
                <Chip
                    key={result}
                    exclusive
                    label={t(`corrections.results.${result}`)}
                    selected={chosen && result === chosen}
                    onPress={() => result === chosen || onChoose(result)}
                    style={styles.chip}
                />
            ))}
        </ChipRow>
    );
}

const styles = StyleSheet.create({ chip: { flexBasis: '21%', flexGrow: 1, paddingHorizontal: 0 } });
