import { UNASSIGNED } from '@rosinbook/shared/game';
import type { Season } from '@rosinbook/shared/stats';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useTeamSelector } from '../../hooks/useActiveTeam';
import { selectShortNames } from '../../state/players/selectors';

/** Names whoever a season's row belongs to, with the way to that player's page if there is one. */
export function useSeasonPlayers(season: Season): (playerId: string) => { name: string; onPress?: () => void } {
    const { t } = useTranslation();
    const names = useTeamSelector(selectShortNames);
    return (playerId) => {
        const name = names[playerId];
        if (name) return { name, onPress: () => router.navigate(`/player/${playerId}?season=${season}`) };
        return { name: t(playerId === UNASSIGNED ? 'baseball.unassigned' : 'stats.guest') };
    };
}
