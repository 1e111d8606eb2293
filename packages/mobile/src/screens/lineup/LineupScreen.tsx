import { getPlannedInningCount } from '@rosinbook/shared/innings';
import { space } from '@rosinbook/shared/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppBar, Screen, TopTabs } from '../../components/common';
import { INNING_CHIPS_HEIGHT } from '../../components/innings/InningChips';
import { DefensePane } from '../../components/lineup/DefensePane';
import { LineupActions } from '../../components/lineup/LineupActions';
import { LineupBar } from '../../components/lineup/LineupBar';
import { OrderPane } from '../../components/lineup/order/OrderPane';
import { NoPlayers } from '../../components/team/NoPlayers';
import { useActiveTeam, useTeamSelector } from '../../hooks/useActiveTeam';
import { useWideLayout } from '../../hooks/useWideLayout';
import { selectOpenLineup } from '../../state/lineups/selectors';
import { selectRoster } from '../../state/players/selectors';
import type { RootState } from '../../state/rootReducer';

const WIDEST = 1000;
/** On a shorter phone, buttons under the bench would push the catcher out of sight, so they stand beside the field. */
const HEIGHT_FOR_ACTION_ROW = 720;

/** 1 for a lineup without an active plan. */
function selectInningCount(state: RootState, teamId: string): number {
    const lineup = selectOpenLineup(state, teamId);
    return (lineup && getPlannedInningCount(lineup)) ?? 1;
}

export function LineupScreen(): ReactElement {
    const { t } = useTranslation();
    const team = useActiveTeam();
    const hasPlayers = useTeamSelector(selectRoster).length > 0;
    const wide = useWideLayout();
    const { top, bottom } = useSafeAreaInsets();
    const inningCount = useTeamSelector(selectInningCount);
    const chipsHeight = inningCount > 1 ? INNING_CHIPS_HEIGHT : 0;
    const isShort = useWindowDimensions().height - top - bottom - chipsHeight < HEIGHT_FOR_ACTION_ROW;
    const [selectedInningNumber, setSelectedInningNumber] = useState(1);
    const [tab, setTab] = useState<'defense' | 'order'>('defense');

    if (!hasPlayers) {
        return (
            <Screen>
                <AppBar title={t('common.tabs.lineup')} subtitle={team.name} />
                <NoPlayers />
            </Screen>
        );
    }

    const isDefenseVisible = wide || tab === 'defense';
    const inningNumber = Math.min(selectedInningNumber, inningCount);
    const actionsBesideField = isShort && isDefenseVisible;
    const tabs = [
        { value: 'defense', label: t('lineup.defense') },
        { value: 'order', label: t('baseball.battingOrder') },
    ] as const;

    return (
        <Screen>
            <LineupBar>
                {!wide && <TopTabs label={t('common.tabs.lineup')} options={tabs} value={tab} onChange={setTab} />}
            </LineupBar>
            <View style={styles.panes}>
                <View style={[styles.defense, !isDefenseVisible && styles.hidden]}>
                    <DefensePane
                        inningNumber={inningNumber}
                        withActions={actionsBesideField}
                        onSelectInning={setSelectedInningNumber}
                    />
                </View>
                {(wide || tab === 'order') && (
                    <View style={[styles.order, wide && styles.beside]}>
                        <OrderPane />
                    </View>
                )}
            </View>
            {!actionsBesideField && <LineupActions inningNumber={isDefenseVisible ? inningNumber : 1} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: WIDEST, alignSelf: 'center' },
    defense: { flex: 3 },
    order: { flex: 2, marginBottom: space.sm },
    // The two panes share one gutter.
    beside: { minWidth: 292, marginLeft: -space.md },
    hidden: { display: 'none' },
});
