export * from './board';
export { FIELDER_DIAMETER } from './lines';
export * from './sketch';
export * from './starters';
export { createStroke, INKS, isMarker, MAX_STROKES, STROKE_KINDS, TOOLS, type Ink, type Stroke, type Tool } from './strokes';
export * from './strokeShapes';
export * from './tactic';
export * from './tacticSchema';
