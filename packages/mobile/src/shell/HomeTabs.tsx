import { radius, space } from '@rosinbook/shared/theme';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon, NARROW_MAX_WIDTH, Touchable } from '../components/common';
import { makeStyles } from '../styles/theme';

const TABS = [
    { route: 'index', label: 'common.tabs.lineup', icon: 'baseball-diamond' },
    { route: 'games', label: 'common.tabs.games', icon: 'scoreboard-outline' },
    { route: 'stats', label: 'common.tabs.stats', icon: 'chart-bar' },
    { route: 'schedule', label: 'common.tabs.schedule', icon: 'calendar-month-outline' },
    { route: 'team', label: 'common.tabs.team', icon: 'account-group-outline' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
            <View role="tablist" style={styles.tabs}>
                {TABS.map(({ route, label, icon }) => {
                    const selected = state.routes[state.index]?.name === route;
                    const color = selected ? 'primary' : 'muted';
                    return (
                        <Touchable
                            key={route}
                            role="tab"
                            aria-selected={selected}
                            aria-label={t(label)}
                            onPress={() => navigation.navigate(route)}
                            style={styles.tab}
                        >
                            <View collapsable={false} style={[styles.pill, selected && styles.selectedPill]}>
                                <Icon name={icon} color={color} />
                            </View>
                            <AppText variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                                {t(label)}
                            </AppText>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}

/** The tab bar already clears the home bar, so the screens above it must not. */
function AboveTabBar({ children }: PropsWithChildren): ReactElement {
    const insets = useSafeAreaInsets();
    return <SafeAreaInsetsContext value={useMemo(() => ({ ...insets, bottom: 0 }), [insets])}>{children}</SafeAreaInsetsContext>;
}

export function HomeTabs(): ReactElement {
    return (
        <Tabs
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} />}
            screenLayout={({ children }) => <AboveTabBar>{children}</AboveTabBar>}
        >
            {TABS.map(({ route }) => (
                <Tabs.Screen key={route} name={route} />
            ))}
        </Tabs>
    );
}

const useStyles = makeStyles((palette) => ({
    bar: { backgroundColor: palette.surface, borderTopWidth: 1, borderTopColor: palette.hairline },
    tabs: { flexDirection: 'row', width: '100%', maxWidth: NARROW_MAX_WIDTH, alignSelf: 'center' },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
    pill: { width: 56, height: 28, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
    selectedPill: { backgroundColor: palette.primaryTint },
}));
