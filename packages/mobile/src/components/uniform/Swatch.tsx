import { brand, mostReadable, radius, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { Glyph, Touchable } from '../common';

export function ColorDot({ color, checked }: { color: string; checked?: boolean }): ReactElement {
    return (
        <View style={[useStyles().dot, { backgroundColor: color }]}>
            {checked && <Glyph name="check" size={18} color={mostReadable(color, [brand.white, brand.black])} />}
        </View>
    );
}

interface Props {
    color: string;
    label: string;
    selected: boolean;
    onPress: () => void;
}

export function Swatch({ color, label, selected, onPress }: Props): ReactElement {
    const styles = useStyles();
    return (
        <Touchable
            role="radio"
            aria-checked={selected}
            aria-label={label}
            onPress={() => onPress()}
            style={[styles.swatch, selected && styles.selected]}
        >
            <ColorDot color={color} checked={selected} />
        </Touchable>
    );
}

const useStyles = makeStyles((palette) => ({
    swatch: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        borderWidth: 2,
        borderColor: 'transparent',
    },
    selected: { borderColor: palette.primary },
    dot: {
        width: 34,
        height: 34,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: palette.outline,
    },
}));
