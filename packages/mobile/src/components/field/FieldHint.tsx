import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common';
import type { Defense } from './defense';
import { HINT_HEIGHT } from './editorLayout';

interface Props {
    defense: Defense;
    /** Omits the vertical padding, on a screen that has room for only the text. */
    compact: boolean;
}

/** What the formation is for, and a warning if the pitcher should be resting. */
export function FieldHint({ defense: { formation, slots, names, restNotes }, compact }: Props): ReactElement {
    const { t } = useTranslation();
    const untouched = formation === 'standard' && Object.keys(slots).length === 0;
    const note = slots.P && restNotes?.[slots.P];
    return (
        <View aria-live="polite" style={!compact && styles.hint}>
            <AppText variant="caption" color="muted" align="center">
                {t(untouched ? 'lineup.field.start' : `lineup.formationHint.${formation}`)}
            </AppText>
            {slots.P && note ? (
                <AppText variant="small" color="out" align="center">
                    {t('lineup.field.restingPitcher', { name: names[slots.P], note })}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({ hint: { minHeight: HINT_HEIGHT, justifyContent: 'center' } });
