import { surnameOf } from '@rosinbook/shared/roster';
import { brand, space } from '@rosinbook/shared/theme';
import type { Uniform } from '@rosinbook/shared/uniform';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTeamSelector } from '../../hooks/useActiveTeam';
import { useWideLayout } from '../../hooks/useWideLayout';
import { selectRoster } from '../../state/players/selectors';
import { Icon, Touchable } from '../common';
import { Jersey } from './Jersey';

/** Both sides of the shirt, always in sight. Tapping the back tries it on the next player. */
export function JerseyStage({ uniform, teamName }: { uniform: Uniform; teamName: string }): ReactElement {
    const { t } = useTranslation();
    const isWide = useWideLayout();
    const { width, height } = useWindowDimensions();
    const roster = useTeamSelector(selectRoster);
    const [turn, setTurn] = useState(0);
    const { name, number } = roster[turn % roster.length] ?? { name: t('baseball.player'), number: 1 };
    const size = isWide ? Math.min(width * 0.42, height * 0.4) : Math.min(width / 2 - space.md, height * 0.23);

    const back = (
        <View accessible role="img" aria-label={t('uniform.back', { name, number })} style={styles.picture}>
            <Jersey uniform={uniform} side="back" size={size} name={surnameOf(name)} number={number} />
        </View>
    );

    return (
        <LinearGradient
            colors={[brand.navy, brand.navyOutline]}
            testID="jersey-stage"
            style={[styles.stage, isWide ? styles.tall : styles.low]}
        >
            <View accessible role="img" aria-label={t('uniform.front', { name: teamName })}>
                <Jersey uniform={uniform} side="front" size={size} name={teamName} number={number} />
            </View>
            {roster.length > 1 ? (
                <Touchable aria-label={t('uniform.nextPlayer', { name, number })} onPress={() => setTurn(turn + 1)}>
                    {back}
                    <View style={styles.next}>
                        <Icon name="account-arrow-right" color="onNavy" />
                    </View>
                </Touchable>
            ) : (
                back
            )}
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    stage: { alignItems: 'center', justifyContent: 'space-evenly' },
    low: { flexDirection: 'row', paddingBottom: space.md },
    tall: { flex: 1 },
    picture: { pointerEvents: 'none' },
    next: { position: 'absolute', right: space.xs, bottom: space.sm },
});
