import type { EventForm, EventFormValues } from '@rosinbook/shared/schedule';
import type { Control } from 'react-hook-form';

export type EventControl = Control<EventFormValues, unknown, EventForm>;
