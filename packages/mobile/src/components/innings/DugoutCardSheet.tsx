import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportSheet, IMAGE_FORMATS } from '../share';
import { DugoutCard, type DugoutCardContent } from './DugoutCard';

const FORMATS = [IMAGE_FORMATS.standard] as const;

export function DugoutCardSheet({ onClose, ...content }: DugoutCardContent & { onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    return (
        <ExportSheet
            title={t('innings.card.title')}
            imageName={`${content.teamName} ${t('innings.card.title')}`}
            formats={FORMATS}
            renderCard={(canvas) => <DugoutCard {...canvas} {...content} />}
            onClose={onClose}
        />
    );
}
