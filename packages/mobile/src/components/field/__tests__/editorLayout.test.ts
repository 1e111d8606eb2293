import { editorLayout } from '../editorLayout';

const HAS_FORMATION_SWITCH = true;
const HAS_RAIL = true;

describe('the defense editor on a 320x568 phone', () => {
    test('has the formation switch above the field', () => {
        const layout = editorLayout({ width: 320, height: 400 }, HAS_FORMATION_SWITCH, HAS_RAIL);
        expect(layout.isSwitchBelowField).toBe(false);
    });

    test('moves the formation switch below the field when inning chips reduce its height', () => {
        const layout = editorLayout({ width: 320, height: 348 }, HAS_FORMATION_SWITCH, HAS_RAIL);
        expect(layout.isSwitchBelowField).toBe(true);
    });
});
