import { brand, radius, space } from '@rosinbook/shared/theme';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBarAction, AppText } from '../common';

/** Opens the play log, and counts the plays in it that no longer fit. */
export const LogAction = memo(function LogAction({ gameId, misfits }: { gameId: string; misfits: number }): ReactElement {
    const { t } = useTranslation();
    return (
        <View>
            <AppBarAction
                icon="format-list-text"
                label={misfits > 0 ? t('live.more.logWithMisfits', { count: misfits }) : t('corrections.title')}
                onPress={() => router.navigate(`/game/${gameId}/log`)}
            />
            {misfits > 0 && (
                <View aria-hidden style={styles.mark}>
                    <AppText variant="small" color="navy" allowFontScaling={false}>
                        {misfits}
                    </AppText>
                </View>
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    mark: {
        position: 'absolute',
        top: space.xs,
        right: 2,
        minWidth: 18,
        height: 18,
        paddingHorizontal: space.xs,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: brand.accent,
        pointerEvents: 'none',
    },
});
