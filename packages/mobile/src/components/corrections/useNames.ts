import { foldGame, isPeopleEvent, playerNames, type Game, type NameOf } from '@rosinbook/shared/game';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { numberedName } from '../live/numberedName';

/** `numbered` prefixes the jersey number: "7 Okafor". Both functions keep their identity until a lineup event. */
export function useNames(game: Game): { nameOf: NameOf; numbered: NameOf } {
    const { t } = useTranslation();
    const { steps, now } = foldGame(game);
    const lineupSituation = steps.findLast(({ event }) => isPeopleEvent(event))?.after ?? steps[0]?.before ?? now;
    return useMemo(() => {
        const nameOf = playerNames(lineupSituation, t);
        return { nameOf, numbered: (playerId) => numberedName(lineupSituation, nameOf, playerId) };
    }, [lineupSituation, t]);
}
