import { identifyPlayer, playerOf } from '@rosinbook/shared/game';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common';
import { opponentIdentitySchema } from './identity';
import { IdentityDialog } from './IdentityDialog';
import type { ViewProps } from './peopleView';

/** Gives an opponent a number or a name. */
export function IdentifyRow({ now, nameOf, finish, playerId }: ViewProps & { playerId: string }): ReactElement {
    const { t } = useTranslation();
    const [isAsking, setAsking] = useState(false);
    const title = t('people.opponent.identify', { name: nameOf(playerId) });
    return (
        <>
            <ListRow icon="pencil-outline" title={title} onPress={() => setAsking(true)} />
            {isAsking && (
                <IdentityDialog
                    title={title}
                    hint={t('people.opponent.optional')}
                    player={playerOf(now, playerId)}
                    schema={opponentIdentitySchema}
                    onSubmit={(identity) => finish((at) => identifyPlayer(at, 'them', { id: playerId, ...identity }))}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}
