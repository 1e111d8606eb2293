import * as z from 'zod';
import { broadcastRecordSchema } from '../broadcast';
import { encodeGame, gameSchema, gameSummarySchema, summarizeGame } from '../game';
import { lineupSchema } from '../lineup';
import { playerSchema } from '../roster';
import { scheduleEventSchema } from '../schedule';
import { tacticSchema } from '../tactics';
import { teamSchema } from '../team';
import { RECORD_KINDS, recordKey, type RecordKind, type Records, type RecordSet } from './records';
import { settingsSchema } from './settings';

interface Format<Value> {
    version: number;
    schema: z.ZodType<Value>;
    encode?: (record: Value) => unknown;
}

const FORMATS: { [Kind in RecordKind]: Format<Records[Kind]> } = {
    settings: { version: 1, schema: settingsSchema },
    team: { version: 1, schema: teamSchema },
    player: { version: 1, schema: playerSchema },
    lineup: { version: 1, schema: lineupSchema },
    game: { version: 1, schema: gameSchema, encode: encodeGame },
    // A cache: raise this when the engine's figures change, and launch rebuilds every summary.
    summary: { version: 1, schema: gameSummarySchema },
    tactic: { version: 1, schema: tacticSchema },
    event: { version: 1, schema: scheduleEventSchema },
    broadcast: { version: 1, schema: broadcastRecordSchema },
};

const envelopeSchema = z.object({ v: z.int(), data: z.unknown() });

type Envelope = z.infer<typeof envelopeSchema>;
export type ReadProblem = 'damaged' | 'newer';
type ReadResult<Value> = { record: Value; problem?: undefined } | { record?: undefined; problem: ReadProblem };

export function wrapRecord<Kind extends RecordKind>(kind: Kind, record: Records[Kind]): Envelope {
    const { version, encode } = FORMATS[kind];
    return { v: version, data: encode ? encode(record) : record };
}

export function unwrapRecord<Kind extends RecordKind>(kind: Kind, wrapped: unknown): ReadResult<Records[Kind]> {
    const { version, schema } = FORMATS[kind];
    const envelope = envelopeSchema.safeParse(wrapped).data;
    if (envelope?.v !== version) return { problem: envelope && envelope.v > version ? 'newer' : 'damaged' };
    const parsed = schema.safeParse(envelope.data);
    return parsed.success ? { record: parsed.data } : { problem: 'damaged' };
}

export const writeRecord = <Kind extends RecordKind>(kind: Kind, record: Records[Kind]): string =>
    JSON.stringify(wrapRecord(kind, record));

export function readRecord<Kind extends RecordKind>(kind: Kind, text: string): ReadResult<Records[Kind]> {
    try {
        return unwrapRecord(kind, JSON.parse(text));
    } catch {
        return { problem: 'damaged' };
    }
}

/** The keys and values that hold these records, with a fresh summary for each final game. */
export function storedEntries(records: Partial<RecordSet>): [key: string, text: string][] {
    const complete = {
        ...records,
        summary: records.game?.filter((game) => game.state === 'final').map((game) => summarizeGame(game)),
    };
    return RECORD_KINDS.flatMap((kind) =>
        (complete[kind] ?? []).map((record): [string, string] => [recordKey(kind, record.id), writeRecord(kind, record)])
    );
}
