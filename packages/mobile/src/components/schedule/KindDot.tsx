import type { EventKind } from '@rosinbook/shared/schedule';
import { radius } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../styles/theme';

/** A diamond for a game and a disc for training, so that colour is not the only difference. */
export function KindDot({ kind }: { kind: EventKind }): ReactElement {
    return <View testID={`dot-${kind}`} style={useStyles()[kind]} />;
}

const useStyles = makeStyles((palette) => ({
    game: { width: 7, height: 7, marginHorizontal: 1, backgroundColor: palette.amber, transform: [{ rotate: '45deg' }] },
    training: { width: 7, height: 7, borderRadius: radius.pill, backgroundColor: palette.primary },
}));
