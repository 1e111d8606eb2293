import { inningName } from '@rosinbook/shared/game';
import type { Translate } from '@rosinbook/shared/i18n';
import { PLAN_RULES, type PlanRule, type Violation } from '@rosinbook/shared/innings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, ListRow, Notice } from '../common';

interface Props {
    violations: readonly Violation[];
    /** Short names, by player id. */
    names: Record<string, string>;
}

/** Groups the violations of `rule` by player and position: "Kim (3rd, 5th) · Lin P (4th)". */
function formatViolations(rule: PlanRule, { violations, names }: Props, t: Translate): string {
    const inningsBySubject = new Map<string, string[]>();
    for (const { playerId, position, inningNumber } of violations.filter((violation) => violation.rule === rule)) {
        const subject = [playerId && names[playerId], position].filter(Boolean).join(' ');
        const innings = inningsBySubject.get(subject) ?? [];
        inningsBySubject.set(subject, inningNumber ? [...innings, inningName(inningNumber, t)] : innings);
    }
    return [...inningsBySubject]
        .map(([subject, innings]) => (innings.length > 0 ? `${subject} (${innings.join(', ')})` : subject))
        .join(' · ');
}

/** States that the plan is fair, or lists each violated rule with the players concerned. */
export function PlanReview(props: Props): ReactElement {
    const { t } = useTranslation();
    const violatedRules = PLAN_RULES.filter((rule) => props.violations.some((violation) => violation.rule === rule));
    if (violatedRules.length === 0) return <Notice tone="hit" message={t('innings.fair')} />;

    return (
        <Card rows testID="plan-violations">
            {violatedRules.map((rule) => (
                <ListRow
                    key={rule}
                    leading={<Icon name="alert" color="warning" />}
                    title={t(`innings.rules.${rule}`)}
                    detail={formatViolations(rule, props, t)}
                />
            ))}
        </Card>
    );
}
