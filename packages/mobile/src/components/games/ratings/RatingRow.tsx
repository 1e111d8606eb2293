import { radius } from '@rosinbook/shared/theme';
import type { Uniform } from '@rosinbook/shared/uniform';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../styles/theme';
import { AppText, ListRow, PlayerToken, type ListRowProps } from '../../common';
import { dotted } from '../dotted';
import type { RatedPlayer } from './useRatedPlayers';

interface Props extends Pick<ListRowProps, 'role' | 'aria-checked' | 'action' | 'onPress'> {
    player: RatedPlayer;
    uniform: Uniform;
}

export function RatingRow({ player: { name = '', number, lines, rating, note }, uniform, ...row }: Props): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const isRated = rating !== undefined;
    const details = note ? [...lines, t('games.ratings.quoted', { note })] : lines;
    return (
        <ListRow
            title={name}
            detail={details.join('\n')}
            aria-label={dotted(name, isRated ? t('games.ratings.rated', { rating }) : t('games.ratings.unrated'), ...details)}
            leading={<PlayerToken size={36} label={number ?? ''} uniform={uniform} />}
            trailing={
                <View style={[styles.rating, isRated && styles.given]}>
                    <AppText variant="figure" color={isRated ? 'onPrimary' : 'muted'} maxFontSizeMultiplier={1.2}>
                        {rating ?? '–'}
                    </AppText>
                </View>
            }
            {...row}
        />
    );
}

const useStyles = makeStyles((palette) => ({
    rating: {
        width: 36,
        height: 36,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.sm,
        borderWidth: 1,
        borderColor: palette.hairline,
        backgroundColor: palette.surface,
    },
    given: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
