import { radius } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'leading' | 'disabled'> {
    value: boolean;
    onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the track is only a picture of its state. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
    const styles = useStyles();
    const track = (
        <View style={[styles.track, value && styles.trackOn]}>
            <View style={[styles.thumb, value && styles.thumbOn]}>{value && <Icon name="check" size={14} color="primary" />}</View>
        </View>
    );
    return <ListRow {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={track} />;
}

const useStyles = makeStyles((palette) => ({
    track: {
        width: 48,
        height: 28,
        padding: 4,
        borderRadius: radius.pill,
        borderWidth: 2,
        borderColor: palette.outline,
        justifyContent: 'center',
    },
    trackOn: { padding: 2, alignItems: 'flex-end', borderColor: palette.primary, backgroundColor: palette.primary },
    thumb: {
        width: 16,
        height: 16,
        borderRadius: radius.pill,
        backgroundColor: palette.outline,
        alignItems: 'center',
        justifyContent: 'center',
    },
    thumbOn: { width: 20, height: 20, backgroundColor: palette.onPrimary },
}));
