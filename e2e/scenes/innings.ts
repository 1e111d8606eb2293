import type { Scene } from './scene';

export const INNINGS_SCENES: Scene[] = [];
