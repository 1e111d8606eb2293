export * from './edits';
export { fillPlan, findAlternativePlan, isSamePlan } from './fillPlan';
export * from './gamePlan';
export { getGameRotation } from './gameRotation';
export * from './lineupPlan';
export * from './planOffers';
export { getRestrictions, type PlanContext } from './restrictions';
export {
    type Assignment,
    countInningsByZone,
    getAllInnings,
    getAssignment,
    getPlannedInning,
    getPlannedInningNumbers,
    type Rotation,
} from './rotation';
export { findViolations, PLAN_RULES, type PlanRule, type Violation } from './violations';
