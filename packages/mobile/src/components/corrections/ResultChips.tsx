import { RESULT_KEYS, type PlateResult } from '@rosinbook/shared/game';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '../common';

const KEYS = ['single', 'double', 'triple', 'homeRun', 'walk', 'strikeout', 'out', 'error'] as const;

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
            {KEYS.map((key) => (
                <Chip
                    key={key}
                    exclusive
                    label={t(`live.keys.${key}`)}
                    selected={chosen && RESULT_KEYS[key] === chosen}
                    onPress={() => RESULT_KEYS[key] === chosen || onChoose(RESULT_KEYS[key])}
                    style={styles.chip}
                />
            ))}
        </ChipRow>
    );
}

const styles = StyleSheet.create({ chip: { flexBasis: '21%', flexGrow: 1, paddingHorizontal: 0 } });
