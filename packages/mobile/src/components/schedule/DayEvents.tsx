import type { EventKind, ScheduleEvent } from '@rosinbook/shared/schedule';
import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { AppText } from '../common';
import { KindDot } from './KindDot';

const MAX_LABEL_COUNT = 2;

/** The content of a calendar cell on a phone. */
export function DayEventDots({ kinds }: { kinds: EventKind[] }): ReactElement {
    return (
        <View style={useStyles().dots}>
            {kinds.map((kind) => (
                <KindDot key={kind} kind={kind} />
            ))}
        </View>
    );
}

/** The content of a calendar cell on a tablet, which is wide enough for event names. */
export function DayEventLabels({ events }: { events: ScheduleEvent[] }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <View style={styles.labels}>
            {events.slice(0, MAX_LABEL_COUNT).map(({ id, kind, opponent }) => (
                <View key={id} style={[styles.label, styles[kind]]}>
                    <KindDot kind={kind} />
                    <AppText variant="small" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.name}>
                        {opponent ?? t(`schedule.kinds.${kind}`)}
                    </AppText>
                </View>
            ))}
            {events.length > MAX_LABEL_COUNT && (
                <AppText variant="small" color="muted" align="center">{`+${events.length - MAX_LABEL_COUNT}`}</AppText>
            )}
        </View>
    );
}

const useStyles = makeStyles((palette) => ({
    dots: { flexDirection: 'row', gap: 2, paddingVertical: 3 },
    labels: { alignSelf: 'stretch', gap: 2, padding: space.xs },
    label: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 3,
        paddingVertical: 3,
        paddingLeft: space.xs,
        borderRadius: space.xs,
    },
    game: { backgroundColor: palette.warningTint },
    training: { backgroundColor: palette.primaryTint },
    name: { flex: 1 },
}));
