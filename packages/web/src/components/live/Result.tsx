import { mdiFlagCheckered, mdiTrophy } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { Card, EmptyView } from '../common';

export function Result({ game: { now, teams, phase }, onOpenStats }: { game: GameView; onOpenStats: () => void }): ReactElement {
    const { t } = useTranslation();
    const lead = now.us.runs - now.them.runs;
    const verdict =
        lead === 0 ? t('spectator.result.tie') : t('spectator.result.win', { team: teams[lead > 0 ? 'us' : 'them'].name });
    const isFinal = phase === 'final';
    return (
        <Card>
            <EmptyView
                icon={isFinal && lead > 0 ? mdiTrophy : mdiFlagCheckered}
                title={isFinal ? verdict : t('spectator.result.lastOut')}
                text={t(isFinal ? 'spectator.result.thanks' : 'spectator.result.unconfirmed')}
                action={{ label: t('spectator.result.boxScore'), onClick: onOpenStats }}
            />
        </Card>
    );
}
