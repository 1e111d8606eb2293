import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useItemContext } from 'react-native-sortables';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../common';

/** A row's place in the order. During a drag it shows where the batter would hit if the row were dropped now. */
export function SpotNumber({ spot }: { spot: number }): ReactElement {
    const { itemKey, keyToIndex } = useItemContext();
    const [shownAt, setShownAt] = useState(spot);
    useAnimatedReaction(
        () => keyToIndex.get()[itemKey],
        (index, previous) => {
            if (index !== undefined && index !== previous) scheduleOnRN(setShownAt, index);
        }
    );
    return (
        <AppText variant="figure" color="primary" align="center" maxFontSizeMultiplier={1.2} style={styles.spot}>
            {shownAt + 1}
        </AppText>
    );
}

const styles = StyleSheet.create({ spot: { minWidth: 20 } });
