import { describeStep, isPitch, type Fold, type NameOf, type Situation, type Step } from '@rosinbook/shared/game';
import { space } from '@rosinbook/shared/theme';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { AppText, Icon, type IconName } from '../common';

/** Enough steps, pitches included, to fill the tallest panel. */
const MAX_STEP_COUNT = 80;

const HINT_ICONS = { keysHint: 'gesture-tap', adjustHint: 'pencil-outline', runnerHint: 'run-fast' } as const;

function hintsFor({ inning, runners }: Situation, isNew: boolean): (keyof typeof HINT_ICONS)[] {
    if (inning > 1) return [];
    if (runners.length > 0) return ['runnerHint'];
    return isNew ? ['keysHint', 'adjustHint', 'runnerHint'] : [];
}

interface Props {
    fold: Fold;
    nameOf: NameOf;
    rows: number;
    rowHeight: number;
}

/** Takes the rows that the chips left free: the plays before the last and, in the first inning, hints. */
export function EarlierPlays({ fold: { steps, now }, nameOf, rows, rowHeight }: Props): ReactElement {
    const { t } = useTranslation();
    const earlierSteps = steps
        .slice(-MAX_STEP_COUNT, -1)
        .filter(({ event }) => !isPitch(event))
        .reverse();
    const hints = hintsFor(now, earlierSteps.length === 0).slice(0, rows);

    return (
        <>
            {hints.map((hint) => (
                <Line key={hint} icon={HINT_ICONS[hint]} text={t(`live.panel.${hint}`)} height={rowHeight} />
            ))}
            {earlierSteps.slice(0, rows - hints.length).map((step) => (
                <PlayLine key={step.id} step={step} nameOf={nameOf} height={rowHeight} />
            ))}
        </>
    );
}

const PlayLine = memo(function PlayLine({ step, nameOf, height }: { step: Step; nameOf: NameOf; height: number }) {
    const { t } = useTranslation();
    const { title, detail } = describeStep(step, t, nameOf);
    return <Line icon="history" text={`${title} ${detail}`} height={height} />;
});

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
