import { radius, space } from '@rosinbook/shared/theme';
import type { Uniform } from '@rosinbook/shared/uniform';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { makeStyles } from '../../styles/theme';
import { AppText, Card, Touchable } from '../common';
import { Jersey } from './Jersey';

const LARGEST_THUMBNAIL = 84;

interface Props {
    title: string;
    choices: readonly { label: string; uniform: Uniform; selected: boolean }[];
    columnsAt: (width: number) => number;
    /** Written across each chest. */
    name?: string;
    onChoose: (uniform: Uniform) => void;
}

/** A card of jersey thumbnails to pick one from. */
export function JerseyChoices({ title, choices, columnsAt, name, onChoose }: Props): ReactElement {
    const styles = useStyles();
    const [room, onLayout] = useMeasuredSize();
    const width = room && Math.floor((room.width - 1) / columnsAt(room.width));
    return (
        <Card rows title={title}>
            <View role="radiogroup" aria-label={title} onLayout={onLayout} style={styles.grid}>
                {width !== undefined &&
                    choices.map(({ label, uniform, selected }) => (
                        <Touchable
                            key={label}
                            role="radio"
                            aria-checked={selected}
                            aria-label={label}
                            onPress={() => onChoose(uniform)}
                            style={[styles.choice, { width }]}
                        >
                            {selected && <View style={styles.highlight} />}
                            <View style={styles.picture}>
                                <Jersey
                                    uniform={uniform}
                                    side="front"
                                    name={name}
                                    size={Math.min(LARGEST_THUMBNAIL, width - space.sm)}
                                />
                            </View>
                            <AppText
                                variant="small"
                                color={selected ? 'primary' : 'text'}
                                align="center"
                                maxFontSizeMultiplier={1.2}
                            >
                                {label}
                            </AppText>
                        </Touchable>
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
