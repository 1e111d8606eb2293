import type { Team } from '@rosinbook/shared/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, AppText, Columns, Screen, ScrollBody } from '../../components/common';
import { PitchLimitsFields } from '../../components/pitching/PitchLimitsFields';
import { GameRulesFields } from '../../components/rules/GameRulesFields';
import { useActiveTeam } from '../../hooks/useActiveTeam';
import { useAppStore } from '../../state/hooks';
import { teamSaved } from '../../state/teams/teamsSlice';

export function RulesScreen(): ReactElement {
    const { t } = useTranslation();
    const store = useAppStore();
    const { id, name, rules, pitchLimits } = useActiveTeam();

    // From the store, since an Undo can call this after other changes.
    const save = (changes: Partial<Team>): void => {
        const team = store.getState().teams.records[id];
        if (team) store.dispatch(teamSaved({ ...team, ...changes }));
    };

    return (
        <Screen>
            <AppBar back title={t('rules.title')} subtitle={name} />
            <ScrollBody>
                <AppText variant="caption" color="muted">
                    {t('rules.intro')}
                </AppText>
                <Columns
                    left={<GameRulesFields rules={rules} onChange={(changed) => save({ rules: changed })} />}
                    right={<PitchLimitsFields limits={pitchLimits} onChange={(changed) => save({ pitchLimits: changed })} />}
                />
            </ScrollBody>
        </Screen>
    );
}
