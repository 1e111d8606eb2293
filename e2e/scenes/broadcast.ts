import type { Scene } from './scene';

export const BROADCAST_SCENES: Scene[] = [];
