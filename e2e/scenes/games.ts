import type { Scene } from './scene';

export const GAMES_SCENES: Scene[] = [];
