import { overallRating, surnameOf, type Player } from '@rosinbook/shared/roster';
import { brand, radius, space } from '@rosinbook/shared/theme';
import type { Uniform } from '@rosinbook/shared/uniform';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, CONTENT_MAX_WIDTH, PlayerToken } from '../common';
import { dotted } from '../games/dotted';
import { Jersey } from '../uniform/Jersey';

const ROOMY_WIDTH = 360;

export function PlayerHero({ player, uniform }: { player: Player; uniform: Uniform }): ReactElement {
    const { t } = useTranslation();
    const isRoomy = useWindowDimensions().width >= ROOMY_WIDTH;
    const { name, number, positions, bats, throws, photo, archived } = player;
    const size = isRoomy ? 92 : 68;

    return (
        <LinearGradient colors={[brand.navy, brand.navyGlow]}>
            <View style={styles.hero}>
                {photo ? (
                    <PlayerToken label={number} photo={photo} uniform={uniform} size={size} />
                ) : (
                    <Jersey side="back" name={surnameOf(name)} number={number} uniform={uniform} size={size} />
                )}
                <View style={styles.texts}>
                    <AppText
                        variant={isRoomy && name.length < 14 ? 'display' : 'title'}
                        color="onNavy"
                        role="heading"
                        numberOfLines={2}
                        maxFontSizeMultiplier={1.1}
                    >
                        {name}
                    </AppText>
                    <AppText variant="caption" color="onNavyMuted" maxFontSizeMultiplier={1.2}>
                        {dotted(`#${number}`, ...positions, archived && t('player.archived'))}
                    </AppText>
                    <AppText variant="caption" color="onNavyMuted" maxFontSizeMultiplier={1.2}>
                        {dotted(t(`baseball.bats.${bats}`), t(`baseball.throws.${throws}`))}
                    </AppText>
                </View>
                <View
                    accessible
                    role="group"
                    aria-label={`${t('baseball.overall')} ${overallRating(player)}`}
                    style={styles.overall}
                >
                    <AppText variant="figureLarge" color="navy" maxFontSizeMultiplier={1.1}>
                        {overallRating(player)}
                    </AppText>
                    <AppText variant="small" color="navy" maxFontSizeMultiplier={1.1} style={styles.overallLabel}>
                        {t('baseball.overall')}
                    </AppText>
                </View>
            </View>
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    hero: {
        width: '100%',
        maxWidth: CONTENT_MAX_WIDTH,
        alignSelf: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingBottom: space.lg,
    },
    texts: { flex: 1 },
    overall: {
        minWidth: 64,
        alignItems: 'center',
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: radius.md,
        backgroundColor: brand.accent,
    },
    overallLabel: { marginTop: -2, textTransform: 'uppercase' },
});
