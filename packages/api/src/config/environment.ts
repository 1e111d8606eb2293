import * as z from 'zod';

const originSchema = z
    .url({ protocol: /^https?$/ })
    .refine((url) => /^https?:\/\/[^/?#]+\/?$/.test(url), 'Give the origin alone, with no path')
    .transform((url) => new URL(url).origin);

const environmentSchema = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Give a postgres:// address'),
    PUBLIC_URL: originSchema,
    SESSION_SECRET: z.string().min(32),
    GOOGLE_CLIENT_ID: z.string(),
    WEB_APP_ORIGIN: originSchema.optional(),
    APP_SCHEME: z
        .string()
        .regex(/^[a-z][a-z0-9+.-]*$/)
        .default('rosinbook'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

type Environment = z.infer<typeof environmentSchema>;

/** Throws one error that names every missing or wrong setting, and none of their values. */
export function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
    const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
    const result = environmentSchema.safeParse(given, { error: ({ input }) => (input === undefined ? 'Not set' : undefined) });
    if (result.success) return result.data;
    throw new Error(result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}.`).join(' '));
}
