import { playerNames, SIDES, type NameOf, type Situation } from '@rosinbook/shared/game';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** `playerNames`, with an identity that changes only when a name does, so that it can be a prop of a memoized component. */
export function usePlayerNames(now: Situation): NameOf {
    const { t } = useTranslation();
    const nameOf = playerNames(now, t);
    const players = SIDES.flatMap((side) => now[side].players);
    const namesJson = JSON.stringify(players.map(({ id }) => [id, nameOf(id)]));

    return useMemo(() => {
        const namesById = new Map<string, string>(JSON.parse(namesJson));
        return (playerId) => namesById.get(playerId) ?? t('baseball.unassigned');
    }, [namesJson, t]);
}
