import { space } from '@rosinbook/shared/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'testID'> {
    title: string;
    detail?: string;
    icon?: IconName;
    leading?: ReactNode;
    trailing?: ReactNode;
    /** Shows that the row opens another screen. */
    chevron?: boolean;
    /** A control of its own, beside the part that `onPress` covers. */
    action?: ReactNode;
    destructive?: boolean;
    onPress?: () => void;
}

export function ListRow({
    title,
    detail,
    icon,
    leading,
    trailing,
    chevron,
    action,
    destructive,
    onPress,
    ...props
}: ListRowProps): ReactElement {
    const content = (
        <>
            {icon ? <Icon name={icon} color={destructive ? 'out' : 'primary'} /> : leading}
            <View style={styles.texts}>
                <AppText variant="bodyStrong" color={destructive ? 'out' : 'text'}>
                    {title}
                </AppText>
                {detail ? (
                    <AppText variant="caption" color="muted">
                        {detail}
                    </AppText>
                ) : null}
            </View>
            {trailing}
            {chevron && <Icon name="chevron-right" color="muted" />}
        </>
    );
    return (
        <View style={styles.row}>
            {onPress ? (
                <Touchable onPress={() => onPress()} style={styles.content} {...props}>
                    {content}
                </Touchable>
            ) : (
                <View testID={props.testID} style={styles.content}>
                    {content}
                </View>
            )}
            {action && <View style={styles.action}>{action}</View>}
        </View>
    );
}

export function RadioRow({ selected, ...props }: ListRowProps & { selected: boolean }): ReactElement {
    const mark = <Icon name={selected ? 'radiobox-marked' : 'radiobox-blank'} color={selected ? 'primary' : 'muted'} />;
    return <ListRow role="radio" aria-checked={selected} trailing={mark} {...props} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    content: {
        flex: 1,
        minHeight: 54,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    texts: { flex: 1 },
    action: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
});
