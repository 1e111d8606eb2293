import { radius, space } from '@rosinbook/shared/theme';
import type { Uniform } from '@rosinbook/shared/uniform';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { makeStyles } from '../../styles/theme';
import { AppText, Card, Touchable } from '../common';
import { Jersey } from './Jersey';

const LARGEST_THUMBNAIL = 84;

interface Choice {
    label: string;
    uniform: Uniform;
    selected: boolean;
}

interface Props {
    title: string;
    choices: readonly Choice[];
    /** How many of `choices` the first render includes. The rest follow in a background render. Defaults to all. */
    initialCount?: number;
    columnsAt: (width: number) => number;
    /** Written across each chest. */
    name?: string;
    onChoose: (uniform: Uniform) => void;
}

type ChoiceProps = Choice & Pick<Props, 'name' | 'onChoose'> & { width: number };

const JerseyChoice = memo(function JerseyChoice({ label, uniform, selected, name, width, onChoose }: ChoiceProps): ReactElement {
    const styles = useStyles();
    return (
        <Touchable
            role="radio"
            aria-checked={selected}
            aria-label={label}
            onPress={() => onChoose(uniform)}
            style={[styles.choice, { width }]}
        >
            {selected && <View style={styles.highlight} />}
            <View style={styles.picture}>
                <Jersey uniform={uniform} side="front" name={name} size={Math.min(LARGEST_THUMBNAIL, width - space.sm)} />
            </View>
            <AppText variant="small" color={selected ? 'primary' : 'text'} align="center" maxFontSizeMultiplier={1.2}>
                {label}
            </AppText>
        </Touchable>
    );
});

/** A card of jersey thumbnails to pick one from. */
export function JerseyChoices({ title, choices, initialCount = choices.length, columnsAt, name, onChoose }: Props): ReactElement {
    const styles = useStyles();
    const [room, onLayout] = useMeasuredSize();
    const width = room && Math.floor((room.width - 1) / columnsAt(room.width));
    const renderedCount = useDeferredValue(room ? choices.length : initialCount);
    return (
        <Card rows title={title}>
            <View role="radiogroup" aria-label={title} onLayout={onLayout} style={styles.grid}>
                {width !== undefined &&
                    choices
                        .slice(0, renderedCount)
                        .map((choice) => (
                            <JerseyChoice key={choice.label} {...choice} name={name} width={width} onChoose={onChoose} />
                        ))}
            </View>
        </Card>
    );
}

const useStyles = makeStyles((palette) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: space.xs },
    choice: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm, paddingHorizontal: 2 },
    picture: { pointerEvents: 'none' },
    highlight: {
        position: 'absolute',
        inset: 0,
        borderRadius: radius.sm,
        borderWidth: 2,
        borderColor: palette.primary,
        backgroundColor: palette.primaryTint,
    },
}));
