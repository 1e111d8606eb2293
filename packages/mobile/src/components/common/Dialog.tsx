import { radius, space } from '@rosinbook/shared/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';

interface Props extends PropsWithChildren {
    title: string;
    confirmLabel: string;
    cancelLabel?: string;
    destructive?: boolean;
    onConfirm: () => void;
    onClose: () => void;
}

/** Open while it is mounted. */
export function Dialog({ title, confirmLabel, cancelLabel, destructive, onConfirm, onClose, children }: Props): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <Overlay label={title} onRequestClose={onClose}>
            <View style={styles.center}>
                <Scrim onPress={onClose} />
                <View style={styles.dialog}>
                    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                        <AppText variant="title" role="heading" aria-level={2}>
                            {title}
                        </AppText>
                        {children}
                    </ScrollView>
                    <View style={styles.buttons}>
                        <Button kind="text" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
                        <Button label={confirmLabel} destructive={destructive} onPress={onConfirm} />
                    </View>
                </View>
            </View>
        </Overlay>
    );
}

const useStyles = makeStyles((palette) => ({
    center: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
    dialog: { width: '100%', maxWidth: 400, maxHeight: '100%', borderRadius: radius.lg, backgroundColor: palette.surfaceRaised },
    content: { padding: space.xl, paddingBottom: space.sm, gap: space.md },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm, padding: space.lg },
}));
