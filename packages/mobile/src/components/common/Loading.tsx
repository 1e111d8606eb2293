import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../styles/theme';

export function Loading(): ReactElement {
    const { t } = useTranslation();
    return <ActivityIndicator size="large" color={usePalette().primary} aria-label={t('common.loading')} style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
