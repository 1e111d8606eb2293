import { lineupAsText, type Lineup } from '@rosinbook/shared/lineup';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeam } from '../../../hooks/useActiveTeam';
import { useSnackbar } from '../../../hooks/useMessages';
import { Button } from '../../common';
import { ExportSheet, IMAGE_FORMATS } from '../../share';
import { useDefense } from '../useDefense';
import { LineupCard } from './LineupCard';

const FORMATS = [IMAGE_FORMATS.standard, IMAGE_FORMATS.story, IMAGE_FORMATS.square] as const;

export function LineupExportSheet({ lineup, onClose }: { lineup: Lineup; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const showSnack = useSnackbar();
    const team = useActiveTeam();
    const defense = useDefense(lineup);

    const copy = async (): Promise<void> => {
        const copied = await setStringAsync(lineupAsText(lineup, defense.players, team.name, t)).catch(() => false);
        showSnack({ message: t(copied ? 'lineup.export.copied' : 'lineup.export.copyFailed') });
    };

    return (
        <ExportSheet
            title={t('lineup.export.title')}
            imageName={`${team.name} ${lineup.name}`}
            formats={FORMATS}
            renderCard={(canvas) => <LineupCard {...canvas} teamName={team.name} lineup={lineup} defense={defense} />}
            onClose={onClose}
        >
            <Button kind="text" icon="content-copy" label={t('lineup.actions.copyText')} onPress={copy} />
        </ExportSheet>
    );
}
