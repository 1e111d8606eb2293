import { timersOf } from '@rosinbook/shared/protocol';

export const { after } = timersOf(globalThis);
