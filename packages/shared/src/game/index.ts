export { currentBatter, dueUp, spotById, spotOf } from './fold/battingOrder';
export { type Fold, foldGame, situationBefore } from './fold/foldGame';
export { type PitchCount, pitchCountOf } from './fold/pitchCounts';
export {
    currentPitcher,
    fieldingSide,
    type Half,
    type Runner,
    runnerOn,
    type SideState,
    type Situation,
    type Spot,
} from './fold/situation';
export { playedHalves, type Step } from './fold/step';
export * from './game';
export * from './model/events';
export * from './model/journal';
export * from './model/rules';
export * from './model/setup';
export * from './reports/boxScore';
export { earnedByRule } from './reports/earnedRuns';
export { type BattingLine, type PitchingLine, sumBatting, sumPitching } from './reports/lines';
export { type LineCell, type LineScore, lineScore } from './reports/lineScore';
export * from './reports/playingTime';
export * from './reports/playLog';
export * from './reports/presentRoster';
export * from './reports/summary';
export * from './reports/workload';
export * from './scoring/catchUp';
export * from './scoring/corrections';
export { asEvent } from './scoring/defaultPlays';
export * from './scoring/keys';
export { nextSteps } from './scoring/nextSteps';
export { newOpponent } from './scoring/opponent';
export * from './scoring/people';
export * from './scoring/playPanel';
export type { Feedback, KeyPress, Refusal } from './scoring/runKeys';
export type { MarkId } from './scoring/runnerMarks';
export * from './scoring/runnerMenu';
export type { VariantId } from './scoring/variants';
export * from './stored/gameSchema';
export { journalEntrySchema } from './stored/journalSchema';
export { gameRulesSchema, gameSetupSchema } from './stored/setupSchema';
export { bagName } from './words/describePlay';
export * from './words/describeStep';
export * from './words/inningNames';
export * from './words/mapNames';
export * from './words/playerNames';
