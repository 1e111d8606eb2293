import { brand, radius, space } from '@rosinbook/shared/theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, CONTENT_MAX_WIDTH, Icon, Touchable } from '../common';

const TOOLS = [
    { name: 'tactics', icon: 'strategy' },
    { name: 'uniform', icon: 'tshirt-crew-outline' },
    { name: 'rules', icon: 'clipboard-text-outline' },
    { name: 'import', icon: 'tray-arrow-down' },
] as const;

export function TeamTools(): ReactElement {
    const { t } = useTranslation();
    return (
        <View style={styles.row}>
            {TOOLS.map(({ name, icon }) => (
                <Touchable key={name} onPress={() => router.navigate(`/${name}`)} style={styles.tool}>
                    <Icon name={icon} color="accent" />
                    <AppText variant="small" color="onNavy" numberOfLines={1} maxFontSizeMultiplier={1.15}>
                        {t(`team.tools.${name}`)}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        gap: space.sm,
        padding: space.md,
        paddingTop: 0,
        width: '100%',
        maxWidth: CONTENT_MAX_WIDTH,
        alignSelf: 'center',
    },
    tool: {
        flex: 1,
        alignItems: 'center',
        gap: 2,
        paddingVertical: space.sm,
        borderRadius: radius.md,
        backgroundColor: brand.navyRaised,
    },
});
