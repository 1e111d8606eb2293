import { CHEERS, type Cheer, type CheerCounts } from '@rosinbook/shared/protocol';
import { brand, radius, space } from '@rosinbook/shared/theme';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../state/hooks';
import { AppText, Icon, type IconName } from '../common';

const ICONS: Record<Cheer, IconName> = {
    clap: 'hand-clap',
    fire: 'fire',
    heart: 'heart',
    star: 'star',
    strong: 'arm-flex',
    horn: 'bullhorn',
};
const LINGER_MS = 4000;

const useCheers = (gameId: string): CheerCounts | undefined =>
    useAppSelector((state) => state.broadcasts.activity[gameId]?.crowd?.cheers, shallowEqual);

interface ChipsProps {
    cheers: CheerCounts;
    since?: CheerCounts;
    style?: StyleProp<ViewStyle>;
}

function CheerChips({ cheers, since, style }: ChipsProps): ReactElement | null {
    const { t } = useTranslation();
    const heard = CHEERS.map((cheer) => ({ cheer, count: (cheers[cheer] ?? 0) - (since?.[cheer] ?? 0) })).filter(
        ({ count }) => count > 0
    );
    if (heard.length === 0) return null;
    const label = t('broadcast.cheers', { count: heard.reduce((sum, { count }) => sum + count, 0) });

    return (
        <View accessible role="img" aria-label={label} style={[styles.chips, style]}>
            {heard.map(({ cheer, count }) => (
                <View key={cheer} style={styles.chip}>
                    <Icon name={ICONS[cheer]} size={15} color="accent" />
                    <AppText variant="small" color="onNavy" maxFontSizeMultiplier={1.15}>
                        {since ? `+${count}` : count}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

function RecentCheers({ cheers }: { cheers: CheerCounts }): ReactElement {
    const [seen, setSeen] = useState(cheers);
    useEffect(() => {
        const timer = setTimeout(() => setSeen(cheers), LINGER_MS);
        return () => clearTimeout(timer);
    }, [cheers]);
    return <CheerChips cheers={cheers} since={seen} style={styles.overField} />;
}

/** Cheers as they come, along the top of the field. Taps pass through. */
export const Cheers = memo(function Cheers({ gameId }: { gameId: string }): ReactElement | null {
    const cheers = useCheers(gameId);
    return cheers ? <RecentCheers cheers={cheers} /> : null;
});

export function CheerTotals({ gameId }: { gameId: string }): ReactElement {
    return <CheerChips cheers={useCheers(gameId) ?? {}} />;
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
    overField: {
        position: 'absolute',
        top: space.xs,
        left: space.xs,
        right: space.xs,
        justifyContent: 'flex-start',
        pointerEvents: 'none',
    },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: 2,
        borderRadius: radius.pill,
        backgroundColor: brand.navy,
    },
});
