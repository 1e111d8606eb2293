import type { Game } from '@rosinbook/shared/game';
import { dayOf } from '@rosinbook/shared/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportSheet, IMAGE_FORMATS } from '../../share';
import { ResultCard } from './ResultCard';

const FORMATS = [IMAGE_FORMATS.standard, IMAGE_FORMATS.story, IMAGE_FORMATS.square] as const;

export function ResultSheet({ game, onClose }: { game: Game; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    return (
        <ExportSheet
            title={t('games.card.share')}
            imageName={`${dayOf(game.date)} ${game.opponent}`}
            formats={FORMATS}
            renderCard={(canvas) => <ResultCard {...canvas} game={game} />}
            onClose={onClose}
        />
    );
}
