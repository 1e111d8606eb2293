import { space } from '@rosinbook/shared/theme';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShortWindow } from '../../hooks/useShortWindow';
import { Field } from '../field/Field';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';

const PICTURE_SIZE = 168;
const SHORT_WINDOW_PICTURE_SIZE = 96;

interface Props extends PropsWithChildren {
    title: string;
    message: string;
    action?: { label: string; icon?: IconName; onPress: () => void };
    /** In place of the infield. */
    picture?: ReactNode;
}

/** An empty or failed screen: a picture, a title, one sentence and one button. */
export function EmptyView({ title, message, action, picture, children }: Props): ReactElement {
    const pictureSize = useShortWindow() ? SHORT_WINDOW_PICTURE_SIZE : PICTURE_SIZE;
    return (
        <ScrollView contentContainerStyle={styles.content}>
            {picture ?? (
                <View style={styles.picture}>
                    <Field view="infield" width={pictureSize} height={pictureSize} />
                </View>
            )}
            <AppText variant="title" align="center" role="heading" aria-level={2} style={styles.title}>
                {title}
            </AppText>
            <AppText color="muted" align="center" style={styles.message}>
                {message}
            </AppText>
            {action && <Button {...action} />}
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
    picture: { borderRadius: PICTURE_SIZE / 2, overflow: 'hidden' },
    title: { marginTop: space.lg },
    message: { maxWidth: 320, marginBottom: space.md },
});
