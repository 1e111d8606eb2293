export * from './autoLineup';
export { orderReasons, type BattingRole } from './autoOrder';
export { isSpotLocked, moveBatter, stepBatter, toggleSpotLock } from './battingOrder';
export { isOutOfPosition, rankCandidates, type Candidate } from './candidates';
export * from './edits';
export * from './formations';
export {
    battersInOrder,
    createLineup,
    openPositions,
    ORDER_MODES,
    presentPlayers,
    substitutes,
    type Batter,
    type OrderMode,
} from './lineup';
export * from './lineupAsText';
export * from './lineupSchema';
export * from './planSchema';
export { changeLineup, reconcileLineup } from './reconcile';
export * from './slots';
