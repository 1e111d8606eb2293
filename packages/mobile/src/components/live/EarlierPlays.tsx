import { describeStep, isPitch, type Fold, type NameOf } from '@rosinbook/shared/game';
import { space } from '@rosinbook/shared/theme';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { AppText, Icon, type IconName } from '../common';

const MOST_LINES = 3;
/** More steps than three long turns take. */
const STEPS_BACK = 60;

interface Props {
    fold: Fold;
    nameOf: NameOf;
    rows: number;
    rowHeight: number;
}

/** Takes the rows that the chips left free: the plays before the last and, in the first inning, a hint. */
export function EarlierPlays({ fold: { steps, now }, nameOf, rows, rowHeight }: Props): ReactElement {
    const { t } = useTranslation();
    const showsHint = now.inning === 1 && (now.runners.length > 0 || steps.length === 0);
    const earlier = steps
        .slice(-STEPS_BACK, -1)
        .filter(({ event }) => !isPitch(event))
        .reverse()
        .slice(0, Math.min(rows, MOST_LINES) - Number(showsHint));

    return (
        <>
            {showsHint && (
                <Line
                    icon="gesture-tap"
                    text={t(steps.length === 0 ? 'live.panel.keysHint' : 'live.panel.runnerHint')}
                    height={rowHeight}
                />
            )}
            {earlier.map((step) => {
                const { title, detail } = describeStep(step, t, nameOf);
                return <Line key={step.id} icon="history" text={`${title} ${detail}`} height={rowHeight} />;
            })}
        </>
    );
}

const Line = memo(function Line({ icon, text, height }: { icon: IconName; text: string; height: number }) {
    const styles = useStyles();
    return (
        <View style={[styles.line, { height: height - space.xs }]}>
            <Icon name={icon} size={18} color="muted" />
            <AppText variant="caption" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.05} style={styles.text}>
                {text}
            </AppText>
        </View>
    );
});

const useStyles = makeStyles((palette) => ({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        marginTop: space.xs,
        paddingTop: space.xs,
        marginHorizontal: space.sm,
        borderTopWidth: 1,
        borderColor: palette.hairline,
    },
    text: { flex: 1 },
}));
