import type { Translate } from '@rosinbook/shared/i18n';
import type { AgendaEntry, AgendaGame, ScheduleEvent } from '@rosinbook/shared/schedule';
import { radius, space, toneColors } from '@rosinbook/shared/theme';
import { dayOf } from '@rosinbook/shared/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat, type FormatDate } from '../../i18n/useDateFormat';
import { usePalette } from '../../styles/theme';
import { AppText, Badge, Icon, IconButton, Touchable } from '../common';
import { dotted } from '../games/dotted';
import { gameTitle } from '../games/gameWords';
import { FinalScore } from '../stats/FinalScore';

const LOOKS = { game: { icon: 'baseball', tone: 'warning' }, training: { icon: 'whistle-outline', tone: 'primary' } } as const;

function titleOf({ kind, opponent, homeAway = 'home' }: ScheduleEvent, t: Translate): string {
    return opponent ? gameTitle({ opponent, homeAway }, t) : t(`schedule.kinds.${kind}`);
}

function hoursOf({ start, end }: ScheduleEvent, formatDate: FormatDate): string {
    if (!end) return formatDate(start, 'time');
    const lastDay = dayOf(end) === dayOf(start) ? '' : `${formatDate(end, 'short')} `;
    return `${formatDate(start, 'time')} – ${lastDay}${formatDate(end, 'time')}`;
}

function destinationOf({ event, game }: AgendaEntry): string {
    if (game) return `/game/${game.id}/${game.state === 'inProgress' ? 'live' : 'summary'}`;
    return event.kind === 'game' ? `/game/new?eventId=${event.id}` : `/event/${event.id}`;
}

function GameStatus({ game }: { game?: AgendaGame }): ReactElement {
    const { t } = useTranslation();
    if (game && 'result' in game) return <FinalScore game={game} />;
    if (!game || game.state === 'draft') return <Badge icon="clipboard-edit-outline" label={t('schedule.setUpGame')} />;
    return <Badge icon="play" tone="warning" label={t('schedule.resume')} />;
}

export function EntryRow({ entry, withDate }: { entry: AgendaEntry; withDate?: boolean }): ReactElement {
    const { t } = useTranslation();
    const formatDate = useDateFormat();
    const { event, game } = entry;
    const { icon, tone } = LOOKS[event.kind];
    const title = titleOf(event, t);

    return (
        <View style={styles.row}>
            <Touchable onPress={() => router.navigate(destinationOf(entry))} style={styles.content}>
                <View style={[styles.tile, { backgroundColor: toneColors(usePalette(), tone).fill }]}>
                    <Icon name={icon} color={tone} />
                </View>
                <View style={styles.texts}>
                    <AppText variant="bodyStrong">{title}</AppText>
                    <AppText variant="caption">
                        {dotted(withDate && formatDate(event.start, 'medium'), hoursOf(event, formatDate))}
                    </AppText>
                    {(['place', 'note'] as const).map((field) =>
                        event[field] ? (
                            <AppText key={field} variant="caption" color="muted" numberOfLines={withDate ? 1 : 4}>
                                {event[field]}
                            </AppText>
                        ) : null
                    )}
                    {event.kind === 'game' && (
                        <View style={styles.badge}>
                            <GameStatus game={game} />
                        </View>
                    )}
                </View>
            </Touchable>
            <View style={styles.edit}>
                <IconButton
                    icon="pencil-outline"
                    label={t('schedule.editNamed', { name: title })}
                    onPress={() => router.navigate(`/event/${event.id}`)}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    content: { flex: 1, flexDirection: 'row', gap: space.md, padding: space.md, paddingRight: 0 },
    tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
    texts: { flex: 1 },
    badge: { flexDirection: 'row', marginTop: 6 },
    edit: { paddingTop: space.sm, paddingRight: space.xs },
});
