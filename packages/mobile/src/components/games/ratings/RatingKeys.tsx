import { MAX_GAME_RATING } from '@rosinbook/shared/game';
import { radius, space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../styles/theme';
import { AppText, Button, Touchable } from '../../common';
import type { RatedPlayer } from './useRatedPlayers';

const RATINGS = Array.from({ length: MAX_GAME_RATING }, (_, index) => index + 1);

interface Props {
    player: RatedPlayer;
    onRate: (rating: number | undefined) => void;
    onDone: () => void;
}

/** One pad for every player, so that the keys stay under the thumb. */
export function RatingKeys({ player, onRate, onDone }: Props): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View style={styles.pad}>
            <View style={styles.head}>
                <AppText variant="heading" numberOfLines={1} aria-live="polite" style={styles.name}>
                    {player.name}
                </AppText>
                {player.rating !== undefined && (
                    <Button kind="text" compact label={t('games.ratings.clear')} onPress={() => onRate(undefined)} />
                )}
                <Button label={t('common.done')} onPress={onDone} />
            </View>
            <View role="radiogroup" aria-label={t('games.ratings.ratingFor', { name: player.name })} style={styles.keys}>
                {RATINGS.map((rating) => (
                    <Touchable
                        key={rating}
                        role="radio"
                        aria-checked={rating === player.rating}
                        onPress={() => onRate(rating)}
                        style={[styles.key, rating === player.rating && styles.chosen]}
                    >
                        <AppText variant="figure" color={rating === player.rating ? 'onPrimary' : 'primary'}>
                            {rating}
                        </AppText>
                    </Touchable>
                ))}
            </View>
        </View>
    );
}

const useStyles = makeStyles((palette) => ({
    pad: { gap: space.sm },
    head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    name: { flex: 1, paddingLeft: space.xs },
    keys: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    // Five to a row, at any width.
    key: {
        flexBasis: '17%',
        flexGrow: 1,
        minHeight: 48,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.md,
        backgroundColor: palette.primaryTint,
    },
    chosen: { backgroundColor: palette.primary },
}));
