import { space } from '@rosinbook/shared/theme';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, Text, View } from 'react-native';
import { fonts } from '../../styles/fonts';
import { AppText, Icon, Touchable } from '../common';

interface Props {
    title: string;
    detail?: string;
    /** Opens every choice for the play. */
    onAdjust?: () => void;
}

/** The panel's first line, which a screen reader speaks after each tap. */
export function PlaySentence({ title, detail = '', onAdjust }: Props): ReactElement {
    const { t } = useTranslation();
    const play = `${title} ${detail}`.trim();

    useEffect(() => {
        // iOS has no live regions.
        if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(play);
    }, [play]);

    return (
        <View style={[styles.sentence, onAdjust && styles.besidePencil]}>
            <AppText testID="last-play" aria-live="polite" numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.text}>
                <Text style={styles.title}>{title}</Text> {detail}
            </AppText>
            {onAdjust && (
                <Touchable
                    testID="adjust-play"
                    aria-label={t('live.panel.adjust')}
                    onPress={() => onAdjust()}
                    style={styles.adjust}
                >
                    <Icon name="pencil-outline" size={18} color="primary" />
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    sentence: { flex: 1, justifyContent: 'center', paddingLeft: space.sm },
    besidePencil: { paddingRight: 28 },
    adjust: { position: 'absolute', inset: 0, alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.sm },
    text: { fontSize: 14, lineHeight: 17 },
    title: { fontFamily: fonts.strong },
});
