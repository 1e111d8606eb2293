import type { Season } from '@rosinbook/shared/stats';
import { brand, radius, space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, RadioRow, Sheet, Touchable } from '../common';

/** The season chosen while it has games, or else the latest that has. */
export function useSeason(seasons: readonly number[], initial?: Season): [Season, (season: Season) => void] {
    const [chosen, choose] = useState(initial);
    return [chosen === 'all' ? chosen : (seasons.find((year) => year === chosen) ?? seasons[0] ?? 'all'), choose];
}

interface Props {
    seasons: readonly number[];
    value: Season;
    onChange: (season: Season) => void;
}

/** For the app bar. */
export function SeasonSelector({ seasons, value, onChange }: Props): ReactElement {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    const nameOf = (season: Season): string => (season === 'all' ? t('stats.allTime') : String(season));
    const choose = (season: Season): void => {
        setOpen(false);
        onChange(season);
    };

    return (
        <>
            <Touchable aria-label={`${t('stats.season')}: ${nameOf(value)}`} onPress={() => setOpen(true)} style={styles.target}>
                <View style={styles.box}>
                    <AppText variant="bodyStrong" color="onNavy" maxFontSizeMultiplier={1.2}>
                        {nameOf(value)}
                    </AppText>
                    <Icon name="menu-down" color="onNavy" />
                </View>
            </Touchable>
            {isOpen && (
                <Sheet title={t('stats.season')} onClose={() => setOpen(false)}>
                    <Card rows>
                        {[...seasons, 'all' as const].map((season) => (
                            <RadioRow
                                key={season}
                                title={nameOf(season)}
                                selected={season === value}
                                onPress={() => choose(season)}
                            />
                        ))}
                    </Card>
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.xs },
    box: {
        minHeight: 36,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: space.md,
        paddingRight: space.xs,
        borderRadius: radius.sm,
        borderWidth: 1,
        borderColor: brand.navyOutline,
    },
});
