import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeam } from '../../hooks/useActiveTeam';
import { Card, ListRow } from '../common';
import { dotted } from '../games/dotted';

/** The team's rules in brief, and the way to them. */
export function RulesRow(): ReactElement {
    const { t } = useTranslation();
    const { rules, pitchLimits } = useActiveTeam();
    const runs = dotted(
        rules.runCap !== undefined && t('rules.brief.runCap', { runs: rules.runCap }),
        ...rules.mercy.map((margin) => t('rules.brief.mercy', { ...margin }))
    );
    const detail = dotted(
        runs || t('rules.brief.none'),
        pitchLimits && t('rules.brief.pitches', { pitches: pitchLimits.dailyMaximum })
    );
    return (
        <Card rows>
            <ListRow
                chevron
                icon="clipboard-text-outline"
                title={t('rules.title')}
                detail={detail}
                onPress={() => router.navigate('/rules')}
            />
        </Card>
    );
}
