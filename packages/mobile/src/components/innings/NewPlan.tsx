import { createLineupPlan, MIN_PLANNED_INNINGS, type PlanContext } from '@rosinbook/shared/innings';
import { MAX_PLANNED_INNINGS } from '@rosinbook/shared/lineup';
import { space } from '@rosinbook/shared/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActiveTeam } from '../../hooks/useActiveTeam';
import { useSnackbar } from '../../hooks/useMessages';
import { haptics } from '../../services/haptics';
import { useOpenLineup } from '../../state/lineups/useOpenLineup';
import { Button, Card, EmptyView, Footer, Notice, StepperRow } from '../common';

/** The empty state of the plan screen. The lineup does not change until the button is pressed. */
export function NewPlan({ context }: { context: PlanContext }): ReactElement {
    const { t } = useTranslation();
    const showSnack = useSnackbar();
    const { rules } = useActiveTeam();
    const { lineup, edit } = useOpenLineup();
    const [inningCount, setInningCount] = useState(
        lineup.laterInnings ? lineup.laterInnings.length + 1 : Math.max(rules.innings, MIN_PLANNED_INNINGS)
    );
    const changesOrderMode = lineup.orderMode !== 'everyone';

    const createPlan = (): void => {
        edit((current, roster) => createLineupPlan(current, roster, inningCount, context));
        haptics.confirm();
        if (changesOrderMode) showSnack({ message: t('innings.orderSwitched') });
    };

    return (
        <>
            <EmptyView title={t('innings.empty.title')} message={t('innings.empty.message')}>
                <View style={styles.options}>
                    <Card rows>
                        <StepperRow
                            title={t('rules.innings')}
                            value={inningCount}
                            min={MIN_PLANNED_INNINGS}
                            max={MAX_PLANNED_INNINGS}
                            onChange={setInningCount}
                        />
                    </Card>
                    {changesOrderMode && <Notice message={t('innings.empty.orderNotice')} />}
                </View>
            </EmptyView>
            <Footer>
                <Button icon="auto-fix" label={t('innings.fill')} onPress={createPlan} />
            </Footer>
        </>
    );
}

const styles = StyleSheet.create({ options: { width: '100%', maxWidth: 400, gap: space.sm } });
