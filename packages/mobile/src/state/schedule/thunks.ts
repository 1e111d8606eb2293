import { editGame } from '@rosinbook/shared/game';
import { eventsFromForm, laterSessions, type AgendaEntry, type EventForm } from '@rosinbook/shared/schedule';
import { dayOf } from '@rosinbook/shared/time';
import { newId } from '../../services/ids';
import { gameSaved } from '../games/gamesSlice';
import { readGames } from '../persistence/thunks';
import type { AppThunk } from '../store';
import { daySelected, eventsSaved } from './scheduleSlice';
import { selectEvents } from './selectors';

/** Saves an event and turns the calendar to it. Its game, if it has one, takes the new date and opponent. */
export const saveEvent =
    ({ event, game }: AgendaEntry, form: EventForm): AppThunk<Promise<void>> =>
    async (dispatch, getState) => {
        const later = laterSessions(event, selectEvents(getState(), event.teamId));
        dispatch(eventsSaved(eventsFromForm(form, event, later, newId)));
        dispatch(daySelected(dayOf(form.start)));
        if (!game) return;

        const { start: date, opponent = game.opponent } = form;
        if (date === game.date && opponent === game.opponent) return;
        const [whole] = await dispatch(readGames([game.id]));
        if (whole) dispatch(gameSaved(editGame(whole, { date, opponent })));
    };
