import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ListRow, type ListRowProps } from './ListRow';

interface Props {
    value: number;
    min: number;
    max: number;
    step?: number;
    onChange: (value: number) => void;
}

export function Stepper({ name, value, min, max, step = 1, onChange }: Props & { name: string }): ReactElement {
    const { t } = useTranslation();
    return (
        <View role="group" aria-label={name} style={styles.stepper}>
            <IconButton
                icon="minus-circle-outline"
                color="primary"
                label={t('common.decrease', { name })}
                disabled={value <= min}
                onPress={() => onChange(Math.max(min, value - step))}
            />
            <AppText variant="figure" align="center" aria-live="polite" style={styles.value}>
                {value}
            </AppText>
            <IconButton
                icon="plus-circle-outline"
                color="primary"
                label={t('common.increase', { name })}
                disabled={value >= max}
                onPress={() => onChange(Math.min(max, value + step))}
            />
        </View>
    );
}

export function StepperRow({
    title,
    detail,
    icon,
    leading,
    ...stepper
}: Props & Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'leading'>): ReactElement {
    return <ListRow title={title} detail={detail} icon={icon} leading={leading} action={<Stepper name={title} {...stepper} />} />;
}

const styles = StyleSheet.create({ stepper: { flexDirection: 'row', alignItems: 'center' }, value: { minWidth: 26 } });
