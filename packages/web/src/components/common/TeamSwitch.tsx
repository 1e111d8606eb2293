import { SIDES, type Side } from '@rosinbook/shared/game';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { Segmented } from './Segmented';

interface Props {
    game: GameView;
    side: Side;
    onChange: (side: Side) => void;
}

export function TeamSwitch({ game, side, onChange }: Props): ReactElement {
    const { t } = useTranslation();
    return (
        <Segmented
            label={t('spectator.team')}
            options={SIDES}
            labelOf={(option) => game.teams[option].name}
            value={side}
            onChange={onChange}
        />
    );
}
