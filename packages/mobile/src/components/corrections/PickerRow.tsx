import { space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ChoiceChips, Icon, Touchable, type ChoiceProps } from '../common';

interface Props extends ChoiceProps<string>, PropsWithChildren {
    /** The chosen player's name. */
    shown: string;
}

/** A role and its player. A tap unfolds everyone who could take it, under any children. */
export function PickerRow({ label, shown, options, value, onChange, children }: Props): ReactElement {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    const choose = (chosen: string): void => {
        setOpen(false);
        if (chosen !== value) onChange(chosen);
    };

    return (
        <View>
            <Touchable
                aria-label={t('corrections.picked', { role: label, name: shown })}
                aria-expanded={isOpen}
                onPress={() => setOpen(!isOpen)}
                style={styles.row}
            >
                <AppText variant="bodyStrong">{label}</AppText>
                <AppText color="primary" align="right" numberOfLines={1} style={styles.shown}>
                    {shown}
                </AppText>
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />
            </Touchable>
            {isOpen && (
                <View style={styles.options}>
                    {children}
                    <ChoiceChips label={label} options={options} value={value} onChange={choose} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: TOUCH_TARGET + space.xs,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
    },
    shown: { flex: 1 },
    options: { gap: space.md, padding: space.md, paddingTop: 0 },
});
