import * as z from 'zod';
import { LANGUAGES } from '../i18n';
import { idSchema, instantSchema } from '../schema';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
    id: z.literal('app'),
    /** Absent: the device's language. */
    language: z.enum(LANGUAGES).optional(),
    theme: z.enum(THEME_CHOICES),
    activeTeamId: idSchema.optional(),
    /** The game last changed while in progress. It may have ended or been deleted since. */
    activeGameId: idSchema.optional(),
    googleUserId: z.string().optional(),
    lastBackupAt: instantSchema.optional(),
    /** Unreadable keys that the coach has been told about. Settings goes on listing them. */
    acknowledgedKeys: z.array(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { id: 'app', theme: 'system', acknowledgedKeys: [] };
