import { describeStep, foldGame, lastPlayPanel, playerNames, type Game } from '@rosinbook/shared/game';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../common';
import { CatchUpSheet } from '../corrections';
import { PeopleSheet, type PeopleRequest } from '../people/PeopleSheet';
import { MoreSheet } from './MoreSheet';
import { numberedName } from './numberedName';
import { PlayChoices } from './PlayChoices';
import type { ScorerActions } from './useScorer';

export type SheetRequest = { kind: 'more' } | { kind: 'adjust' } | { kind: 'catchUp' } | PeopleRequest;

interface Props {
    game: Game;
    actions: ScorerActions;
}

/** The one sheet that is open over the live screen. */
export function LiveSheet({ game, request, actions }: Props & { request: SheetRequest }): ReactElement {
    switch (request.kind) {
        case 'more':
            return <MoreSheet game={game} actions={actions} />;
        case 'adjust':
            return <AdjustSheet game={game} actions={actions} />;
        case 'catchUp':
            return <CatchUpSheet game={game} onClose={actions.closeSheet} />;
        default:
            return <PeopleSheet game={game} request={request} onClose={actions.closeSheet} />;
    }
}

function AdjustSheet({ game, actions }: Props): ReactElement | null {
    const { t } = useTranslation();
    const panel = lastPlayPanel(game);
    if (!panel) return null;
    const { now } = foldGame(game);
    const nameOf = playerNames(now, t);
    const { title, detail } = describeStep(panel.step, t, nameOf);
    return (
        <Sheet title={title} subtitle={detail} onClose={actions.closeSheet}>
            <PlayChoices panel={panel} nameOf={(playerId) => numberedName(now, nameOf, playerId)} onChoose={actions.adjust} />
        </Sheet>
    );
}
