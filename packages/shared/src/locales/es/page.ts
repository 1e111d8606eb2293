import { baseball } from './baseball';
import { plays } from './plays';
import { spectator } from './spectator';

export const page = { baseball, plays, spectator };
