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

interface Tally {
    cheer: Cheer;
    count: number;
}

const useCheers = (gameId: string): CheerCounts | undefined =>
    useAppSelector((state) => state.broadcasts.activity[gameId]?.crowd?.cheers, shallowEqual);

const talliesOf = (cheers: CheerCounts = {}, since: CheerCounts = {}): Tally[] =>
    CHEERS.map((cheer) => ({ cheer, count: (cheers[cheer] ?? 0) - (since[cheer] ?? 0) })).filter(({ count }) => count > 0);

const totalOf = (tallies: Tally[]): number => tallies.reduce((sum, { count }) => sum + count, 0);

function Chips({
    tallies,
    sign = '',
    style,
}: {
    tallies: Tally[];
    sign?: string;
    style: StyleProp<ViewStyle>;
}): ReactElement | null {
    const { t } = useTranslation();
    if (tallies.length === 0) return null;
    return (
        <View accessible role="img" aria-label={t('broadcast.cheers', { count: totalOf(tallies) })} style={style}>
            {tallies.map(({ cheer, count }) => (
                <View key={cheer} style={styles.chip}>
                    <Icon name={ICONS[cheer]} size={15} color="accent" />
                    <AppText variant="small" color="onNavy" maxFontSizeMultiplier={1.15}>
                        {sign + count}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

function RecentCheers({ cheers }: { cheers: CheerCounts }): ReactElement {
    const [seen, setSeen] = useState(cheers);
    const recent = talliesOf(cheers, seen).sort((one, other) => other.count - one.count);
    const underTheLoudest = recent.slice(0, 1).map(({ cheer }) => ({ cheer, count: totalOf(recent) }));

    useEffect(() => {
        const timer = setTimeout(() => setSeen(cheers), LINGER_MS);
        return () => clearTimeout(timer);
    }, [cheers]);

    return <Chips tallies={underTheLoudest} sign="+" style={styles.foulGround} />;
}

/** Cheers as they come, as one chip in a corner of the field where no runner stands. Taps pass through. */
export const Cheers = memo(function Cheers({ gameId }: { gameId: string }): ReactElement | null {
    const cheers = useCheers(gameId);
    return cheers ? <RecentCheers cheers={cheers} /> : null;
});

export function CheerTotals({ gameId }: { gameId: string }): ReactElement {
    return <Chips tallies={talliesOf(useCheers(gameId))} style={styles.row} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
    foulGround: { position: 'absolute', bottom: space.xs, left: space.xs, pointerEvents: 'none' },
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
