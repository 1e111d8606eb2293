import type { Scene } from './scene';

export const SEASON_SCENES: Scene[] = [];
