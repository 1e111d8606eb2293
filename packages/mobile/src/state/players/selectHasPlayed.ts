import type { RootState } from '../rootReducer';

export function selectHasPlayed(state: RootState, playerId: string): boolean {
    return JSON.stringify(state.games).includes(`"${playerId}"`);
}
