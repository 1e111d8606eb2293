import type { Slots } from '@rosinbook/shared/lineup';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { RestMarks } from '../../state/pitching/useRestMarks';
import { Notice } from '../common';
import { dotted } from '../games/dotted';

interface Props {
    slots: Slots;
    marks: RestMarks;
    names: Record<string, string>;
    style?: StyleProp<ViewStyle>;
}

/** Says so if the pitcher or the catcher should not be there. */
export function BatteryWarnings({ slots: { P = '', C = '' }, marks, names, style }: Props): ReactElement {
    return (
        <>
            {P in marks.pitching && <Notice tone="warning" message={dotted(names[P], marks.pitching[P])} style={style} />}
            {C in marks.catching && <Notice tone="warning" message={dotted(names[C], marks.catching[C])} style={style} />}
        </>
    );
}
