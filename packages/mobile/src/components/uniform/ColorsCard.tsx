import { radius, space } from '@rosinbook/shared/theme';
import {
    alterUniform,
    CLOTH_COLORS,
    COLOR_ROLES,
    letteringOutline,
    type ClothColor,
    type ColorRole,
} from '@rosinbook/shared/uniform';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { AppText, Button, Card, Notice, Touchable } from '../common';
import { ColorDialog } from './ColorDialog';
import { ColorDot, Swatch } from './Swatch';
import type { UniformPickerProps } from './UniformPickers';

export function ColorsCard({ uniform, onChange }: UniformPickerProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const [role, setRole] = useState<ColorRole>('primary');
    const [mixing, setMixing] = useState(false);
    const paint = (color: string): void => onChange(alterUniform(uniform, { [role]: color }));

    return (
        <Card
            title={t('uniform.colors')}
            aside={
                <Button
                    kind="text"
                    compact
                    icon="palette-outline"
                    label={t('uniform.customColor')}
                    onPress={() => setMixing(true)}
                    style={styles.custom}
                />
            }
        >
            <View role="tablist" aria-label={t('uniform.colors')} style={styles.roles}>
                {COLOR_ROLES.map((each) => (
                    <Touchable
                        key={each}
                        role="tab"
                        aria-selected={each === role}
                        onPress={() => setRole(each)}
                        style={[styles.role, each === role && styles.chosenRole]}
                    >
                        <ColorDot color={uniform[each]} />
                        <AppText
                            variant="label"
                            color={each === role ? 'primary' : 'text'}
                            align="center"
                            maxFontSizeMultiplier={1.15}
                        >
                            {t(`uniform.roles.${each}`)}
                        </AppText>
                    </Touchable>
                ))}
            </View>
            <View role="radiogroup" aria-label={t(`uniform.roles.${role}`)} style={styles.swatches}>
                {(Object.keys(CLOTH_COLORS) as ClothColor[]).map((name) => (
                    <View key={name} style={styles.cell}>
                        <Swatch
                            color={CLOTH_COLORS[name]}
                            label={t(`uniform.swatches.${name}`)}
                            selected={CLOTH_COLORS[name] === uniform[role]}
                            onPress={() => paint(CLOTH_COLORS[name])}
                        />
                    </View>
                ))}
            </View>
            {letteringOutline(uniform) !== undefined && <Notice message={t('uniform.outlined')} />}
            {mixing && <ColorDialog uniform={uniform} colorRole={role} onPick={paint} onClose={() => setMixing(false)} />}
        </Card>
    );
}

const useStyles = makeStyles((palette) => ({
    custom: { marginVertical: -space.sm },
    roles: { flexDirection: 'row', gap: space.sm },
    role: {
        flex: 1,
        alignItems: 'center',
        gap: space.xs,
        paddingVertical: 6,
        borderRadius: radius.sm,
        borderWidth: 2,
        borderColor: palette.hairline,
    },
    chosenRole: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
    swatches: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: { width: '16.66%', alignItems: 'center' },
}));
