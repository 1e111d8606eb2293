import type { Scene } from './scene';

export const LINEUP_SCENES: Scene[] = [];
