import { brand, radius, space, TOUCH_TARGET, type Tone } from '@rosinbook/shared/theme';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { goLive } from '../../state/broadcasts/thunks';
import { useAppDispatch } from '../../state/hooks';
import { AppText, Icon, Touchable } from '../common';
import { useSharingStatus } from './useSharingStatus';

const FILLS: Partial<Record<Tone, string>> = { out: brand.live, warning: brand.accent };

/** For the navy bar. It opens the share screen and, once signed in, publishes on the way. */
export const LivePill = memo(function LivePill({ gameId }: { gameId: string }): ReactElement {
    const dispatch = useAppDispatch();
    const language = useLanguage();
    const { icon, tone, brief, sentence } = useSharingStatus(gameId);
    const fill = FILLS[tone];
    const color = tone === 'warning' ? 'navy' : 'onNavy';

    function open(): void {
        void dispatch(goLive(gameId, language));
        router.navigate(`/game/${gameId}/broadcast`);
    }

    return (
        <Touchable aria-label={sentence} onPress={open} style={styles.target}>
            <View style={[styles.pill, { backgroundColor: fill ?? brand.navyRaised, borderColor: fill ?? brand.navyOutline }]}>
                <Icon name={icon} size={16} color={color} />
                <AppText variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.label}>
                    {brief}
                </AppText>
            </View>
        </Touchable>
    );
});

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        minHeight: 30,
        paddingLeft: space.sm,
        paddingRight: space.md,
        borderRadius: radius.pill,
        borderWidth: 1,
    },
    label: { fontSize: 13, fontVariant: ['tabular-nums'] },
});
