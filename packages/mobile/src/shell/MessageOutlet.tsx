import { radius } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { AppText, Dialog, NARROW_MAX_WIDTH } from '../components/common';
import { useShowingMessages } from '../hooks/useMessages';

const SNACK_MS = 3000;
const UNDO_MS = 7000;
const ABOVE_TABS_AND_FOOTERS = 66;

/** Draws the question and the snackbar that screens have asked for. */
export function MessageOutlet(): ReactElement {
    const { t } = useTranslation();
    const { question, snack } = useShowingMessages();
    return (
        <>
            {question && (
                <Dialog {...question} onConfirm={() => question.answer(true)} onClose={() => question.answer(false)}>
                    {question.message ? <AppText color="muted">{question.message}</AppText> : null}
                </Dialog>
            )}
            {snack && (
                <Portal key={snack.serial}>
                    <View
                        style={[
                            styles.lane,
                            !snack.onUndo && styles.tapThrough,
                            {
                                marginBottom:
                                    ABOVE_TABS_AND_FOOTERS + (Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0),
                            },
                        ]}
                    >
                        <Snackbar
                            visible
                            duration={snack.onUndo ? UNDO_MS : SNACK_MS}
                            onDismiss={snack.dismiss}
                            action={snack.onUndo && { label: t('common.undo'), onPress: snack.onUndo }}
                            pointerEvents={snack.onUndo ? 'box-none' : 'none'}
                            style={styles.snack}
                        >
                            {snack.message}
                        </Snackbar>
                    </View>
                </Portal>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    lane: { flex: 1, width: '100%', maxWidth: NARROW_MAX_WIDTH, alignSelf: 'center', pointerEvents: 'box-none' },
    tapThrough: { pointerEvents: 'none' },
    snack: { borderRadius: radius.sm },
});
