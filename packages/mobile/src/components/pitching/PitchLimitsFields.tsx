import {
    AGE_GROUPS,
    followsPreset,
    INNINGS_CAUGHT_THAT_BAR_PITCHING,
    PITCHES_THAT_BAR_CATCHING,
    presetLimits,
    withRestBand,
    type AgeGroup,
    type PitchLimits,
} from '@rosinbook/shared/pitching';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/useMessages';
import { AppText, Card, ChoiceChips, Icon, Labelled, ListRow, Notice, SwitchRow } from '../common';
import { PitchesDialog } from './PitchesDialog';

const SWITCHES = ['noThirdDay', 'finishBatter', 'protectCatchers'] as const;
const CATCHER_FIGURES = { pitches: PITCHES_THAT_BAR_CATCHING, innings: INNINGS_CAUGHT_THAT_BAR_PITCHING };

const agesOf = (group: AgeGroup): string => group.replace('-', '–');

function LimitRow({
    title,
    pitches,
    onChange,
}: {
    title: string;
    pitches: number;
    onChange: (pitches: number) => void;
}): ReactElement {
    const { t } = useTranslation();
    const [isEditing, setEditing] = useState(false);
    const figure = (
        <>
            <AppText>{t('pitching.limits.upTo', { pitches })}</AppText>
            <Icon name="pencil-outline" size={18} color="muted" />
        </>
    );
    return (
        <>
            <ListRow title={title} trailing={figure} onPress={() => setEditing(true)} />
            {isEditing && (
                <PitchesDialog kind="limit" title={title} pitches={pitches} onSubmit={onChange} onClose={() => setEditing(false)} />
            )}
        </>
    );
}

function Figures({ limits, onChange }: { limits: PitchLimits; onChange: (limits: PitchLimits) => void }): ReactElement {
    const { t } = useTranslation();
    const { ageGroup, dailyMaximum, restBands } = limits;
    const lastBand = Math.max(...restBands);
    const withinReach = restBands.filter((_, days) => (restBands[days - 1] ?? 0) < dailyMaximum);
    return (
        <Card rows title={t('pitching.limits.figures')}>
            <LimitRow
                title={t('pitching.limits.dailyMaximum')}
                pitches={dailyMaximum}
                onChange={(most) => onChange({ ...limits, dailyMaximum: most })}
            />
            {withinReach.map((pitches, days) => (
                <LimitRow
                    key={days}
                    title={days === 0 ? t('pitching.card.noRest') : t('pitching.card.rest', { count: days })}
                    pitches={pitches}
                    onChange={(most) => onChange(withRestBand(limits, days, most))}
                />
            ))}
            {lastBand < dailyMaximum && (
                <ListRow
                    title={t('pitching.card.rest', { count: restBands.length })}
                    trailing={<AppText color="muted">{t('pitching.limits.from', { pitches: lastBand + 1 })}</AppText>}
                />
            )}
            {!followsPreset(limits) && (
                <ListRow
                    icon="restore"
                    title={t('pitching.limits.reset', { ages: agesOf(ageGroup) })}
                    onPress={() => onChange(presetLimits(ageGroup, limits))}
                />
            )}
        </Card>
    );
}

interface Props {
    limits: PitchLimits | undefined;
    onChange: (limits: PitchLimits | undefined) => void;
}

export function PitchLimitsFields({ limits, onChange }: Props): ReactElement {
    const { t } = useTranslation();
    const showSnack = useSnackbar();
    const chosen = limits?.ageGroup ?? 'off';
    const groups = AGE_GROUPS.map((value) => ({
        value,
        label: agesOf(value),
        accessibilityLabel: t('pitching.limits.ages', { ages: agesOf(value) }),
    }));

    const choose = (group: AgeGroup | 'off'): void => {
        if (group === chosen) return;
        onChange(group === 'off' ? undefined : presetLimits(group, limits));
        if (limits && !followsPreset(limits)) showSnack({ message: t('pitching.limits.replaced'), onUndo: () => onChange(limits) });
    };

    return (
        <>
            <Card title={t('pitching.limits.title')}>
                <Labelled label={t('pitching.limits.ageGroup')} hint={t('pitching.limits.hint')}>
                    <ChoiceChips
                        label={t('pitching.limits.ageGroup')}
                        options={[{ value: 'off', label: t('pitching.limits.off') }, ...groups]}
                        value={chosen}
                        onChange={choose}
                    />
                </Labelled>
            </Card>
            {limits && (
                <>
                    <Notice message={t('pitching.limits.checkLeague')} />
                    <Figures limits={limits} onChange={onChange} />
                    <Card rows>
                        {SWITCHES.map((rule) => (
                            <SwitchRow
                                key={rule}
                                title={t(`pitching.${rule}.title`)}
                                detail={t(`pitching.${rule}.detail`, CATCHER_FIGURES)}
                                value={limits[rule]}
                                onChange={(on) => onChange({ ...limits, [rule]: on })}
                            />
                        ))}
                    </Card>
                </>
            )}
        </>
    );
}
