import { space } from '@rosinbook/shared/theme';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, FormTextField } from '../../common';
import type { GameFormControl } from './gameForm';

const MOST_SUGGESTIONS = 8;

interface Props {
    control: GameFormControl;
    /** Earlier opponents, each a tap away. */
    known: readonly string[];
}

export function OpponentField({ control, known }: Props): ReactElement {
    const { t } = useTranslation();
    const { value, onChange } = useController({ control, name: 'opponent' }).field;
    // The input is uncontrolled, so a picked name shows by mounting it anew.
    const [picks, setPicks] = useState(0);
    const typed = value.trim().toLowerCase();
    const matching = known.filter((name) => name.toLowerCase().includes(typed));
    const suggestions = (matching.length === 0 || known.includes(value) ? known : matching).slice(0, MOST_SUGGESTIONS);

    const pick = (name: string): void => {
        onChange(name);
        setPicks(picks + 1);
    };

    return (
        <>
            <FormTextField
                key={picks}
                control={control}
                name="opponent"
                label={t('games.setup.opponent')}
                autoFocus={value === '' && known.length === 0}
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="done"
            />
            {known.length > 0 && (
                <ScrollView
                    horizontal
                    keyboardShouldPersistTaps="handled"
                    showsHorizontalScrollIndicator={false}
                    style={styles.strip}
                    contentContainerStyle={styles.chips}
                >
                    {suggestions.map((name) => (
                        <Chip key={name} icon="history" label={name} onPress={() => pick(name)} style={styles.chip} />
                    ))}
                </ScrollView>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    strip: { flexGrow: 0, marginHorizontal: -space.md },
    chip: { maxWidth: 240 },
    chips: { gap: space.sm, paddingHorizontal: space.md },
});
