import { zodResolver } from '@hookform/resolvers/zod';
import {
    eventFormOf,
    eventFormSchema,
    laterSessions,
    onDay,
    type AgendaEntry,
    type ScheduleEvent,
} from '@rosinbook/shared/schedule';
import { toDay } from '@rosinbook/shared/time';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppBar, Button, Card, Footer, FormTextField, Screen, ScrollBody } from '../../components/common';
import { DeleteEventRow } from '../../components/schedule/DeleteEventRow';
import { KindFields } from '../../components/schedule/KindFields';
import { ChangeLaterField, RepeatFields } from '../../components/schedule/RepeatFields';
import { WhenFields } from '../../components/schedule/WhenFields';
import { goBack } from '../../hooks/goBack';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { newId } from '../../services/ids';
import { useAppDispatch, useAppStore } from '../../state/hooks';
import type { RootState } from '../../state/rootReducer';
import { selectAgenda, selectEvents } from '../../state/schedule/selectors';
import { saveEvent } from '../../state/schedule/thunks';
import { selectActiveTeam } from '../../state/teams/selectors';
import { MissingScreen } from '../recovery/MissingScreen';

interface Subject {
    entry: AgendaEntry;
    /** Absent for a new event, and for a game that was never scheduled. */
    stored?: ScheduleEvent;
    later: ScheduleEvent[];
}

function EventForm({ entry, stored, later }: Subject): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(eventFormSchema),
        defaultValues: eventFormOf(entry.event),
        mode: 'onChange',
    });
    const leave = useDiscardGuard(formState.isDirty);
    const isTraining = useWatch({ control, name: 'kind' }) === 'training';
    const hasGame = entry.game !== undefined;

    const save = handleSubmit(async (form) => {
        await dispatch(saveEvent(entry, form));
        leave(goBack);
    });

    return (
        <Screen>
            <AppBar back title={t(stored || hasGame ? 'schedule.editEvent' : 'schedule.addEvent')} />
            <ScrollBody narrow>
                <KindFields control={control} hasGame={hasGame} />
                <WhenFields control={control} />
                {isTraining && later.length === 0 && <RepeatFields control={control} />}
                <Card>
                    <FormTextField control={control} name="place" label={t('schedule.form.place')} autoCapitalize="words" />
                    <FormTextField control={control} name="note" label={t('schedule.form.note')} multiline />
                </Card>
                {isTraining && later.length > 0 && <ChangeLaterField control={control} count={later.length} />}
                {stored && <DeleteEventRow event={stored} later={later} hasGame={hasGame} leave={leave} />}
            </ScrollBody>
            <Footer>
                <Button label={t('common.save')} disabled={formState.isSubmitting || formState.isSubmitSuccessful} onPress={save} />
            </Footer>
        </Screen>
    );
}

/** A training on the calendar's day, at the hour of the last one. */
function newSubject(state: RootState): Subject {
    const teamId = selectActiveTeam(state).id;
    const day = state.schedule.selectedDay ?? toDay(new Date());
    const last = selectEvents(state, teamId).findLast(({ kind }) => kind === 'training');
    return {
        entry: { event: { id: newId(), teamId, kind: 'training', start: last ? onDay(last.start, day) : `${day}T17:00` } },
        later: [],
    };
}

function existingSubject(state: RootState, id: string): Subject | undefined {
    const teamId = selectActiveTeam(state).id;
    const entry = selectAgenda(state, teamId).find(({ event }) => event.id === id);
    return entry && { entry, stored: state.schedule.records[id], later: laterSessions(entry.event, selectEvents(state, teamId)) };
}

export function EventFormScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id?: string }>();
    const store = useAppStore();
    // Read once, so that a deleted event's form stays whole while it slides away.
    const [subject] = useState(() => (id ? existingSubject(store.getState(), id) : newSubject(store.getState())));
    return subject ? <EventForm {...subject} /> : <MissingScreen />;
}
