import * as z from 'zod';
import { NAME_STYLES } from '../broadcast';
import { DEFAULT_GAME_RULES, gameRulesSchema } from '../game';
import { pitchLimitsSchema } from '../pitching';
import { idSchema, instantSchema, nameSchema } from '../schema';
import { DEFAULT_UNIFORM, uniformSchema } from '../uniform';

export const teamSchema = z.object({
    id: idSchema,
    name: nameSchema,
    createdAt: instantSchema,
    uniform: uniformSchema,
    /** Copied into each new game. */
    rules: gameRulesSchema,
    /** Absent until the team picks an age group. */
    pitchLimits: pitchLimitsSchema.optional(),
    /** The name style last chosen for a broadcast, which is the default for the team's next one. */
    broadcastNameStyle: z.enum(NAME_STYLES).optional(),
});

export type Team = z.infer<typeof teamSchema>;

export function createTeam(fields: Pick<Team, 'id' | 'name' | 'createdAt'> & Partial<Team>): Team {
    return { uniform: DEFAULT_UNIFORM, rules: DEFAULT_GAME_RULES, ...fields };
}
