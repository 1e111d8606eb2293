import type { Tactic } from '@rosinbook/shared/tactics';
import { radius, space } from '@rosinbook/shared/theme';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View, type SectionListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch } from '../../state/hooks';
import { putOnBoard, startNewTactic } from '../../state/tactics/thunks';
import { Button, Card, Icon, ListRow, SectionLabel, SectionListSheet } from '../common';
import { boardSizeWithin } from './boardSize';
import { TacticMenu } from './TacticMenu';
import { TacticPicture } from './TacticPicture';
import { usePlaybook } from './usePlaybook';

const THUMBNAIL_SIZE = boardSizeWithin({ width: 72, height: Infinity });

interface PlaybookItem {
    key: string;
    tactic: Tactic;
    /** Set for an example, which is not stored and so has no menu. */
    description?: string;
}

interface RowProps extends Omit<PlaybookItem, 'key'> {
    isOpen: boolean;
    onOpen?: () => void;
}

const PlaybookRow = memo(function PlaybookRow({ tactic, description, isOpen, onOpen }: RowProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const name = tactic.name ?? t('tactics.untitled');
    const openPlay = (): void => {
        dispatch(putOnBoard(tactic));
        onOpen?.();
    };

    return (
        <Card rows style={styles.row}>
            <ListRow
                testID="playbook-row"
                title={name}
                detail={tactic.unsavedStrokes ? t('tactics.unsaved') : description}
                leading={<TacticPicture tactic={tactic} cornerRadius={radius.sm} {...THUMBNAIL_SIZE} />}
                trailing={isOpen && <Icon name="check" color="primary" />}
                action={!description && <TacticMenu tactic={tactic} color="muted" label={t('common.optionsFor', { name })} />}
                onPress={openPlay}
            />
        </Card>
    );
});

/** The props of a virtualised list of the team's plays and the examples. `onOpen` runs after a play is put on the board. */
function usePlaybookList(onOpen?: () => void): SectionListProps<PlaybookItem> & { ListHeaderComponent: ReactElement } {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { plays, openId, starters } = usePlaybook();
    const playItems = plays.map((tactic) => ({ key: tactic.id, tactic }));
    const exampleItems = starters.map(({ starter, tactic }) => ({
        key: `example:${starter}`,
        tactic,
        description: t(`tactics.starters.${starter}.detail`),
    }));
    const createPlay = (): void => {
        dispatch(startNewTactic());
        onOpen?.();
    };

    return {
        sections: [
            { key: 'plays', title: t('tactics.yourPlays'), data: playItems },
            { key: 'examples', title: t('tactics.examples'), data: exampleItems },
        ].filter(({ data }) => data.length > 0),
        initialNumToRender: 8,
        windowSize: 3,
        stickySectionHeadersEnabled: false,
        ListHeaderComponent: <Button kind="tonal" icon="plus" label={t('tactics.newPlay')} onPress={createPlay} />,
        renderSectionHeader: ({ section }) => (
            <View style={styles.sectionHeader}>
                <SectionLabel>{section.title}</SectionLabel>
            </View>
        ),
        renderItem: ({ item: { key, ...item } }) => <PlaybookRow {...item} isOpen={key === openId} onOpen={onOpen} />,
    };
}

export function PlaybookSheet({ onClose }: { onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    return <SectionListSheet title={t('tactics.plays')} onClose={onClose} {...usePlaybookList(onClose)} />;
}

export function PlaybookColumn(): ReactElement {
    const { bottom } = useSafeAreaInsets();
    return <SectionList {...usePlaybookList()} contentContainerStyle={{ padding: space.md, paddingBottom: bottom + space.lg }} />;
}

const styles = StyleSheet.create({
    sectionHeader: { paddingTop: space.lg, paddingHorizontal: space.xs },
    row: { marginTop: space.sm },
});
