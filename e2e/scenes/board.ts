import type { Scene } from './scene';

export const BOARD_SCENES: Scene[] = [];
