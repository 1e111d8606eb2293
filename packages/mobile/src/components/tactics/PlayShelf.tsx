import { radius, space } from '@rosinbook/shared/theme';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useAppDispatch } from '../../state/hooks';
import { putOnBoard } from '../../state/tactics/thunks';
import { makeStyles } from '../../styles/theme';
import { AppText, Touchable } from '../common';
import { TacticPicture } from './TacticPicture';
import { usePlaybook } from './usePlaybook';

const TILE_WIDTH = 116;
const LABEL_HEIGHT = 26;
const PICTURE_HEIGHT = { least: 44, most: 126 };

/** Plays and starting points one tap away, in whatever height the field leaves over. */
export function PlayShelf({ room }: { room: number }): ReactElement | null {
    const { t } = useTranslation();
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const { plays, openId, starters } = usePlaybook();
    const height = Math.min(PICTURE_HEIGHT.most, room - LABEL_HEIGHT - space.md);
    // The thumbnails hold more elements than the board, so they render after it.
    const isAfterFirstRender = useDeferredValue(true, false);
    if (!isAfterFirstRender || height < PICTURE_HEIGHT.least) return null;

    // An unnamed drawing is on the board already, and its tile would push the others aside at the first stroke.
    const tiles = [
        ...plays.filter(({ id, name }) => name ?? id !== openId).map((tactic) => ({ key: tactic.id, tactic })),
        ...starters.map(({ starter, tactic }) => ({ key: `starter:${starter}`, tactic })),
    ];

    return (
        <FlatList
            horizontal
            data={tiles}
            initialNumToRender={4}
            windowSize={3}
            showsHorizontalScrollIndicator={false}
            style={styles.shelf}
            contentContainerStyle={styles.tiles}
            renderItem={({ item: { key, tactic } }) => (
                <Touchable onPress={() => dispatch(putOnBoard(tactic))} style={styles.tile}>
                    <TacticPicture tactic={tactic} width={TILE_WIDTH} height={height} />
                    <View style={styles.label}>
                        <AppText variant="small" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                            {tactic.name ?? t('tactics.untitled')}
                        </AppText>
                    </View>
                    <View style={[styles.edge, key === openId && styles.openEdge]} />
                </Touchable>
            )}
        />
    );
}

const useStyles = makeStyles((palette) => ({
    shelf: { flexGrow: 0, alignSelf: 'stretch' },
    tiles: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
    tile: { width: TILE_WIDTH, borderRadius: radius.md, backgroundColor: palette.surface, overflow: 'hidden' },
    label: { height: LABEL_HEIGHT, justifyContent: 'center', paddingHorizontal: space.sm },
    edge: { position: 'absolute', inset: 0, borderRadius: radius.md, borderWidth: 1, borderColor: palette.hairline },
    openEdge: { borderWidth: 3, borderColor: palette.amber },
}));
