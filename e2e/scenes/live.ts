import type { Scene } from './scene';

export const LIVE_SCENES: Scene[] = [];
