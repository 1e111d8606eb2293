import type { Scene } from './scene';

export const SPECTATOR_SCENES: Scene[] = [];
