import { brand, space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../hooks/goBack';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { Touchable } from './Touchable';

/** A narrower window uses a smaller title, so that it is not truncated beside the actions. */
const MIN_WIDTH_FOR_LARGE_TITLE = 360;

interface Props extends PropsWithChildren {
    title?: string;
    subtitle?: string;
    /** Stands in place of the title. */
    center?: ReactNode;
    back?: boolean;
    /** No taller than its buttons. */
    dense?: boolean;
    /** Turns the title into a switcher. */
    titleAction?: { label: string; onPress: () => void };
    actions?: ReactNode;
}

/** The navy bar. Its children (tabs, a scoreboard) go under the title, on the same ground. */
export function AppBar({ title, subtitle, center, back, dense, titleAction, actions, children }: Props): ReactElement {
    const { t } = useTranslation();
    const { top } = useSafeAreaInsets();
    const hasLargeTitle = useWindowDimensions().width >= MIN_WIDTH_FOR_LARGE_TITLE;
    const titles = title !== undefined && (
        <>
            <View style={styles.titleRow}>
                <AppText
                    variant={hasLargeTitle ? 'title' : 'heading'}
                    color="onNavy"
                    numberOfLines={1}
                    role={titleAction ? undefined : 'heading'}
                    maxFontSizeMultiplier={1.2}
                    style={styles.title}
                >
                    {title}
                </AppText>
                {titleAction && <Icon name="menu-down" size={26} color="onNavy" />}
            </View>
            {subtitle ? (
                <AppText variant="caption" color="onNavyMuted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                    {subtitle}
                </AppText>
            ) : null}
        </>
    );

    return (
        <View style={[styles.bar, { paddingTop: top }]}>
            <View style={[styles.row, dense && styles.denseRow, !back && styles.rowWithoutBack]}>
                {back && <AppBarAction icon="arrow-left" label={t('common.back')} onPress={goBack} />}
                {titleAction ? (
                    <Touchable aria-label={titleAction.label} onPress={() => titleAction.onPress()} style={styles.center}>
                        {titles}
                    </Touchable>
                ) : (
                    <View style={styles.center}>{center ?? titles}</View>
                )}
                {actions}
            </View>
            {children}
        </View>
    );
}

export function AppBarAction(props: Omit<IconButtonProps, 'color'>): ReactElement {
    return <IconButton color="onNavy" {...props} />;
}

const styles = StyleSheet.create({
    bar: { backgroundColor: brand.navy },
    row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
    denseRow: { minHeight: TOUCH_TARGET },
    rowWithoutBack: { paddingLeft: space.md },
    center: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.xs },
    titleRow: { flexDirection: 'row', alignItems: 'center' },
    title: { flexShrink: 1 },
});
