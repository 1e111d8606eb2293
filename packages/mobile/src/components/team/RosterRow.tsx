import { initialsOf, overallRating, type Player } from '@rosinbook/shared/roster';
import { radius, space } from '@rosinbook/shared/theme';
import type { Uniform } from '@rosinbook/shared/uniform';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { AppText, Card, ListRow, PlayerToken } from '../common';
import { RestorePlayerButton } from './RestorePlayerButton';

export const RosterRow = memo(function RosterRow({ player, uniform }: { player: Player; uniform: Uniform }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const { id, name, number, positions, bats, photo, archived } = player;
    const overall = overallRating(player);

    return (
        <Card rows style={styles.card}>
            <ListRow
                aria-label={t('team.playerLabel', { name, number, overall })}
                leading={
                    <>
                        <AppText variant="figure" color="primary" align="center" style={styles.number}>
                            {number}
                        </AppText>
                        <PlayerToken label={initialsOf(name)} photo={photo} uniform={uniform} />
                    </>
                }
                title={name}
                detail={[...positions, t(`baseball.bats.${bats}`)].join(' · ')}
                trailing={
                    !archived && (
                        <View style={styles.overall}>
                            <AppText variant="figure" color="primary">
                                {overall}
                            </AppText>
                        </View>
                    )
                }
                action={archived && <RestorePlayerButton player={player} />}
                onPress={() => router.navigate(`/player/${id}`)}
            />
        </Card>
    );
});

const useStyles = makeStyles((palette) => ({
    card: { marginHorizontal: space.xs, marginVertical: 3 },
    number: { minWidth: 22 },
    overall: {
        minWidth: 40,
        paddingVertical: space.xs,
        alignItems: 'center',
        borderRadius: radius.sm,
        backgroundColor: palette.primaryTint,
    },
}));
