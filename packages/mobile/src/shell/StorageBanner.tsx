import { recordKey } from '@rosinbook/shared/storage';
import { brand } from '@rosinbook/shared/theme';
import { useMemo, type ComponentProps, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '../components/common';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { storageStatusChanged } from '../state/persistence/storageSlice';
import { flushWrites } from '../state/persistence/thunks';
import { settingsChanged } from '../state/settings/settingsSlice';

function useStorageNotice(): ComponentProps<typeof Notice> | undefined {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { writesFailing, unreadable, restoreUndone } = useAppSelector((state) => state.storage);
    const acknowledged = useAppSelector((state) => state.settings.acknowledgedKeys);
    const keys = unreadable.map(({ kind, id }) => recordKey(kind, id));

    if (writesFailing) {
        return {
            tone: 'out',
            message: t('settings.storage.writeFailed'),
            action: { label: t('common.retry'), onPress: () => dispatch(flushWrites()) },
        };
    }
    if (keys.some((key) => !acknowledged.includes(key))) {
        const onPress = (): unknown => dispatch(settingsChanged({ acknowledgedKeys: keys }));
        return {
            tone: 'warning',
            message: t('settings.storage.unreadable', { count: keys.length }),
            action: { label: t('common.ok'), onPress },
        };
    }
    if (restoreUndone) {
        const onPress = (): unknown => dispatch(storageStatusChanged({ restoreUndone: false }));
        return { tone: 'warning', message: t('settings.storage.restoreUndone'), action: { label: t('common.ok'), onPress } };
    }
    return undefined;
}

/** Stands above every screen, covering none of it, for as long as something is wrong with storage. */
export function StorageBanner({ children }: PropsWithChildren): ReactElement {
    const notice = useStorageNotice();
    const insets = useSafeAreaInsets();
    const belowBanner = useMemo(() => ({ ...insets, top: 0 }), [insets]);
    return (
        <View role="main" style={styles.fill}>
            {notice && (
                <View style={[styles.banner, { paddingTop: insets.top }]}>
                    <Notice {...notice} style={styles.notice} />
                </View>
            )}
            <SafeAreaInsetsContext value={notice ? belowBanner : insets}>{children}</SafeAreaInsetsContext>
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, banner: { backgroundColor: brand.navy }, notice: { borderRadius: 0 } });
