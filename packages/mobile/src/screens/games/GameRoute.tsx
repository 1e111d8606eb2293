import type { Game } from '@rosinbook/shared/game';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, Loading, Screen } from '../../components/common';
import { goBack } from '../../hooks/goBack';
import { useGame } from '../../state/games/useGame';
import { MissingScreen } from '../recovery/MissingScreen';
import { ProblemScreen } from '../recovery/ProblemScreen';

/** Loads the game that the address names, and stands in for the screen until there is one. */
export function GameRoute({ children }: { children: (game: Game) => ReactElement }): ReactElement {
    const { t } = useTranslation();
    const game = useGame(useLocalSearchParams<{ id: string }>().id);
    // A game deleted from its own screen is not announced as missing while that screen slides away.
    const [wasMissing] = useState(game === 'missing');

    if (game === 'missing' && wasMissing) return <MissingScreen />;
    if (game === 'unreadable') {
        return (
            <ProblemScreen
                title={t('games.unreadable.title')}
                message={t('games.unreadable.message')}
                action={{ label: t('common.back'), icon: 'arrow-left', onPress: goBack }}
            />
        );
    }
    if (game === 'loading' || game === 'missing') {
        return (
            <Screen>
                <AppBar back />
                <Loading />
            </Screen>
        );
    }
    return children(game);
}
