import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

export const limitRate = (perMinute: number): RequestHandler =>
    rateLimit({ windowMs: 60_000, limit: perMinute, standardHeaders: true, legacyHeaders: false, message: { error: 'tooFast' } });
