import type { Player } from '@rosinbook/shared/roster';
import { space } from '@rosinbook/shared/theme';
import type { Uniform } from '@rosinbook/shared/uniform';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWideLayout } from '../../hooks/useWideLayout';
import { AppText, CONTENT_MAX_WIDTH, FAB_CLEARANCE, SectionLabel } from '../common';
import { RosterRow } from './RosterRow';

export function RosterList({ players, uniform }: { players: Player[]; uniform: Uniform }): ReactElement {
    const { t } = useTranslation();
    const columns = useWideLayout() ? 2 : 1;
    const active = players.filter((player) => !player.archived);
    const archived = players.filter((player) => player.archived);

    return (
        <View style={styles.list}>
            <FlashList
                data={active}
                numColumns={columns}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <RosterRow player={item} uniform={uniform} />}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.content}
                ListHeaderComponent={
                    <View style={styles.heading}>
                        <SectionLabel>{t('team.roster', { count: active.length })}</SectionLabel>
                        <AppText variant="overline" color="muted" aria-hidden>
                            {t('baseball.overall')}
                        </AppText>
                    </View>
                }
                ListFooterComponent={
                    archived.length === 0 ? null : (
                        <>
                            <View style={styles.heading}>
                                <SectionLabel>{t('team.archived', { count: archived.length })}</SectionLabel>
                            </View>
                            {archived.map((player) => (
                                <RosterRow key={player.id} player={player} uniform={uniform} />
                            ))}
                        </>
                    )
                }
            />
        </View>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
    content: { paddingHorizontal: space.sm, paddingBottom: FAB_CLEARANCE },
    heading: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        paddingHorizontal: space.sm,
        paddingTop: space.lg,
        paddingBottom: space.xs,
    },
});
