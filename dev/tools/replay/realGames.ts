import { readFileSync } from 'node:fs';
import type { Move, PlayEvent } from '@rosinbook/shared/game';
import type { Position } from '@rosinbook/shared/roster';

export const RESULTS = {
    single: '1B',
    double: '2B',
    triple: '3B',
    homeRun: 'HR',
    walk: 'BB',
    intentionalWalk: 'IBB',
    hitByPitch: 'HBP',
    strikeout: 'K',
    out: 'OUT',
    fieldersChoice: 'FC',
    error: 'E',
    interference: 'CI',
    runners: 'RUNNERS',
} as const;

export interface RealPlay extends Pick<PlayEvent, 'batted' | 'sacrifice' | 'cause' | 'errors' | 'noPitch'> {
    play: keyof typeof RESULTS;
    moves: Move[];
}

export interface RealSubstitution {
    sub: string;
    side: 'away' | 'home';
    slot: number;
    position: Position | 'PH' | 'PR';
}

export type RealStep = { pitch: 'ball' | 'strike' | 'foul' } | RealPlay | RealSubstitution | { place: string; base: number };

export interface RealSide {
    order: string[];
    field: Partial<Record<Position, string>>;
}

export interface RealGame {
    id: string;
    date: string;
    innings: number;
    away: RealSide;
    home: RealSide;
    steps: RealStep[];
}

export function readRealGames(file: string | undefined): RealGame[] {
    if (!file) {
        console.error('Name a games file, which holds one game a line as JSON.');
        process.exit(2);
    }
    return readFileSync(file, 'utf8')
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean)
        .map((line): RealGame => JSON.parse(line));
}
