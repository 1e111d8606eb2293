import type { ScheduleEvent } from '@rosinbook/shared/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../hooks/goBack';
import { useSnackbar } from '../../hooks/useMessages';
import { useAppDispatch } from '../../state/hooks';
import { eventsDeleted, eventsSaved } from '../../state/schedule/scheduleSlice';
import { Card, ListRow } from '../common';

interface Props {
    event: ScheduleEvent;
    /** The rest of its series. */
    later: ScheduleEvent[];
    hasGame: boolean;
    leave: (navigate: () => void) => void;
}

export function DeleteEventRow({ event, later, hasGame, leave }: Props): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showSnack = useSnackbar();

    const remove = (events: ScheduleEvent[]): void => {
        dispatch(eventsDeleted(events.map(({ id }) => id)));
        showSnack({ message: t('schedule.deleted', { count: events.length }), onUndo: () => dispatch(eventsSaved(events)) });
        leave(goBack);
    };

    return (
        <Card rows>
            <ListRow
                destructive
                icon="trash-can-outline"
                title={t('schedule.deleteEvent')}
                detail={hasGame ? t('schedule.gameStays') : undefined}
                onPress={() => remove([event])}
            />
            {later.length > 0 && (
                <ListRow
                    destructive
                    icon="calendar-remove-outline"
                    title={t('schedule.deleteLater', { count: later.length })}
                    onPress={() => remove([event, ...later])}
                />
            )}
        </Card>
    );
}
