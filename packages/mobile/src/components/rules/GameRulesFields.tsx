import { EARNED_RUN_METHODS, MAX_RULE_RUNS, type GameRules } from '@rosinbook/shared/game';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Labelled, RadioRow, Segmented, StepperRow, SwitchRow } from '../common';
import { InningsField } from './InningsField';
import { MercyCard } from './MercyCard';

const USUAL_RUN_CAP = 5;
const RUNNER_LABELS = ['rules.extraRunner.none', 'plays.choices.first', 'plays.choices.second', 'plays.choices.third'] as const;

/** A team's rules, or one game's copy of them. */
export function GameRulesFields({ rules, onChange }: { rules: GameRules; onChange: (rules: GameRules) => void }): ReactElement {
    const { t } = useTranslation();
    const change = (changes: Partial<GameRules>): void => onChange({ ...rules, ...changes });
    const { runCap } = rules;

    return (
        <>
            <Card>
                <InningsField value={rules.innings} onChange={(innings) => change({ innings })} />
                <Labelled label={t('rules.extraRunner.title')} hint={t('rules.extraRunner.detail')}>
                    <Segmented
                        label={t('rules.extraRunner.title')}
                        options={RUNNER_LABELS.map((key, base) => ({ value: base, label: t(key) }))}
                        value={rules.extraInningBase ?? 0}
                        onChange={(base) => change({ extraInningBase: base || undefined })}
                    />
                </Labelled>
            </Card>
            <Card rows>
                <SwitchRow
                    title={t('rules.runCap.title')}
                    detail={t('rules.runCap.detail')}
                    value={runCap !== undefined}
                    onChange={(on) => change({ runCap: on ? USUAL_RUN_CAP : undefined })}
                />
                {runCap !== undefined && (
                    <StepperRow
                        title={t('rules.runCap.runs')}
                        value={runCap}
                        min={1}
                        max={MAX_RULE_RUNS}
                        onChange={(runs) => change({ runCap: runs })}
                    />
                )}
                {runCap !== undefined && (
                    <SwitchRow
                        title={t('rules.runCap.open')}
                        detail={t('rules.runCap.openDetail')}
                        value={rules.openLastInning}
                        onChange={(openLastInning) => change({ openLastInning })}
                    />
                )}
            </Card>
            <MercyCard margins={rules.mercy} onChange={(mercy) => change({ mercy })} />
            <Card rows title={t('rules.earnedRuns.title')}>
                {EARNED_RUN_METHODS.map((method) => (
                    <RadioRow
                        key={method}
                        title={t(`rules.earnedRuns.${method}.title`)}
                        detail={t(`rules.earnedRuns.${method}.detail`)}
                        selected={rules.earnedRuns === method}
                        onPress={() => change({ earnedRuns: method })}
                    />
                ))}
            </Card>
        </>
    );
}
