import { describeStep, isPitch, type Fold, type NameOf } from '@rosinbook/shared/game';
import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { AppText, Icon } from '../common';

/** Takes a row that the chips left free: how to score while the game is new, and then the play before. */
export function EarlierPlay({
    fold: { steps, now },
    nameOf,
    height,
}: {
    fold: Fold;
    nameOf: NameOf;
    height: number;
}): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const hasRunners = now.runners.length > 0;
    const earlier = steps.findLast((step, index) => index < steps.length - 1 && !isPitch(step.event));
    const words = earlier && !(now.inning === 1 && hasRunners) && describeStep(earlier, t, nameOf);
    return (
        <View style={[styles.row, { height }]}>
            <Icon name={words ? 'history' : 'gesture-tap'} size={18} color="muted" />
            <AppText variant="caption" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.text}>
                {words ? `${words.title} ${words.detail}` : t(hasRunners ? 'live.panel.runnerHint' : 'live.panel.keysHint')}
            </AppText>
        </View>
    );
}

const useStyles = makeStyles((palette) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        marginHorizontal: space.sm,
        borderTopWidth: 1,
        borderColor: palette.hairline,
    },
    text: { flex: 1 },
}));
