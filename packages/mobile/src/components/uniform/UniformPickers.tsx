import { alterUniform, JERSEY_PATTERNS, looksAlike, PRESET_GROUPS, type Uniform } from '@rosinbook/shared/uniform';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JerseyChoices } from './JerseyChoices';

export interface UniformPickerProps {
    uniform: Uniform;
    onChange: (uniform: Uniform) => void;
}

const SIX_COLUMNS_FROM = 540;
/** Enough thumbnails to fill a phone screen. */
const INITIAL_PRESET_COUNT = 12;

export function PresetPicker({ uniform, teamName, onChange }: UniformPickerProps & { teamName: string }): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            {PRESET_GROUPS.map(({ name, uniforms }, groupIndex) => (
                <JerseyChoices
                    key={name}
                    title={t(`uniform.groups.${name}`)}
                    name={teamName}
                    initialCount={groupIndex === 0 ? INITIAL_PRESET_COUNT : 0}
                    columnsAt={(width) => (width < SIX_COLUMNS_FROM ? 3 : 6)}
                    choices={uniforms.map((choice) => ({
                        label: t(`uniform.presets.${choice.preset}`),
                        uniform: choice,
                        selected: looksAlike(choice, uniform),
                    }))}
                    onChoose={onChange}
                />
            ))}
        </>
    );
}

export function PatternPicker({ uniform, onChange }: UniformPickerProps): ReactElement {
    const { t } = useTranslation();
    return (
        <JerseyChoices
            title={t('uniform.pattern')}
            columnsAt={() => JERSEY_PATTERNS.length}
            choices={JERSEY_PATTERNS.map((pattern) => ({
                label: t(`uniform.patterns.${pattern}`),
                uniform: alterUniform(uniform, { pattern }),
                selected: pattern === uniform.pattern,
            }))}
            onChoose={onChange}
        />
    );
}
