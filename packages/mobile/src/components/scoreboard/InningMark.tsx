import { halfName, inningName, type Half } from '@rosinbook/shared/game';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../common';

interface Props {
    inning: number;
    half: Half;
    compact: boolean;
}

export const InningMark = memo(function InningMark({ inning, half, compact }: Props): ReactElement {
    const { t } = useTranslation();
    return (
        <View accessible role="img" testID="inning" aria-label={halfName({ inning, half }, t)} style={styles.mark}>
            <Icon name={half === 'top' ? 'menu-up' : 'menu-down'} size={compact ? 28 : 34} color="accent" />
            <AppText
                variant="figureLarge"
                color="accent"
                numberOfLines={1}
                allowFontScaling={false}
                style={[styles.nth, compact && styles.compact]}
            >
                {inningName(inning, t)}
            </AppText>
        </View>
    );
});

const styles = StyleSheet.create({
    mark: { flexDirection: 'row', alignItems: 'center', marginLeft: -10 },
    nth: { marginLeft: -2 },
    compact: { fontSize: 24 },
});
