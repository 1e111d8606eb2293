import fc from 'fast-check';
import {
    clearBoard,
    createStroke,
    createTactic,
    INKS,
    MAX_STROKES,
    redoOnBoard,
    redrawBoard,
    revertBoard,
    saveBoard,
    shownStrokes,
    STARTERS,
    starterTactic,
    undoOnBoard,
} from '..';
import { emptyHistory } from '../../history';
import { readRecord, writeRecord } from '../../storage';

const FIELDS = { id: 'play', teamId: 'foxes', updatedAt: '2027-04-03T10:00:00.000Z' };
const SEEDED = { seed: 7, numRuns: 100 };

const newBoard = () => ({ tactic: createTactic(FIELDS), history: emptyHistory() });
const shown = (board) => shownStrokes(board.tactic);
const cone = (place) => createStroke('cone', INKS.red, [{ x: place % 100, y: Math.floor(place / 100) }]);
const draw = (board, place) => redrawBoard(board, [...shown(board), cone(place)]);
const repeat = (count, change, board) => Array.from({ length: count }).reduce((current, _, index) => change(current, index), board);

test('any run of edits matches a plain list of the last 51 drawings with a cursor', () => {
    const action = fc.oneof(
        { weight: 20, arbitrary: fc.constantFrom('draw', 'draw', 'erase', 'clear', 'undo', 'undo', 'redo') },
        { weight: 1, arbitrary: fc.constant('save') }
    );
    const bursts = fc.array(fc.tuple(action, fc.integer({ min: 1, max: 60 })), { maxLength: 12, size: 'max' });

    fc.assert(
        fc.property(bursts, (runs) => {
            let board = newBoard();
            let drawings = [[]];
            let cursor = 0;
            const record = (strokes) => {
                drawings = [...drawings.slice(0, cursor + 1), strokes].slice(-51);
                cursor = drawings.length - 1;
            };

            for (const [name, times] of runs) {
                for (let turn = 0; turn < times; turn++) {
                    const before = drawings[cursor];
                    if (name === 'draw') {
                        board = draw(board, turn);
                        if (before.length < MAX_STROKES) record([...before, cone(turn)]);
                    } else if (name === 'erase' || name === 'clear') {
                        board = name === 'clear' ? clearBoard(board) : redrawBoard(board, shown(board).slice(1));
                        if (before.length > 0) record(name === 'clear' ? [] : before.slice(1));
                    } else if (name === 'undo') {
                        board = undoOnBoard(board);
                        cursor = Math.max(0, cursor - 1);
                    } else if (name === 'redo') {
                        board = redoOnBoard(board);
                        cursor = Math.min(drawings.length - 1, cursor + 1);
                    } else {
                        board = saveBoard(board, 'Wheel');
                        [drawings, cursor] = [[before], 0];
                    }
                }
                expect(shown(board)).toEqual(drawings[cursor]);
                expect(board.history.past).toHaveLength(cursor);
                expect(board.history.future).toHaveLength(drawings.length - 1 - cursor);
            }
        }),
        SEEDED
    );
});

test('undo goes back 50 steps and no further, and redo returns all the way', () => {
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 90 }), (count) => {
            const drawn = repeat(count, draw, newBoard());
            const undone = repeat(100, undoOnBoard, drawn);
            expect(shown(undone)).toEqual(shown(drawn).slice(0, Math.max(0, count - 50)));
            expect(shown(repeat(100, redoOnBoard, undone))).toEqual(shown(drawn));
        }),
        { ...SEEDED, examples: [[49], [50], [51]] }
    );
});

test('a saved play keeps its strokes until the next save, and going back to them can be undone', () => {
    const saved = saveBoard(draw(newBoard(), 1), 'Wheel');
    const edited = draw(saved, 2);
    expect(edited.tactic).toMatchObject({ name: 'Wheel', strokes: [cone(1)], unsavedStrokes: [cone(1), cone(2)] });
    expect(undoOnBoard(edited).tactic).toEqual(saved.tactic);
    expect(revertBoard(edited).tactic).toEqual(saved.tactic);
    expect(undoOnBoard(revertBoard(edited)).tactic).toEqual(edited.tactic);
});

test('a full board takes no more, and is read back whole', () => {
    const full = repeat(MAX_STROKES, draw, newBoard());
    expect(draw(full, 0)).toBe(full);
    expect(readRecord('tactic', writeRecord('tactic', full.tactic)).record).toEqual(full.tactic);
});

test.each([
    ['an arrow with one end', [{ ...cone(1), kind: 'arrow' }]],
    ['a cone with no place', [{ ...cone(1), points: [] }]],
    ['a point outside the park', [{ ...cone(1), points: [{ x: 1.2, y: 0 }] }]],
    ['too many strokes', Array(MAX_STROKES + 1).fill(cone(1))],
])('a stored play with %s is damaged', (_, strokes) => {
    expect(readRecord('tactic', writeRecord('tactic', createTactic({ ...FIELDS, strokes }))).problem).toBe('damaged');
});

test.each(STARTERS)('the %s starter has a ball, a throw and moves, in under 2 kB', (starter) => {
    const tactic = starterTactic(starter, { ...FIELDS, name: starter });
    const stored = writeRecord('tactic', tactic);
    expect(tactic.strokes.map(({ kind }) => kind)).toEqual(expect.arrayContaining(['ball', 'dashed', 'arrow', 'curve']));
    expect(readRecord('tactic', stored).record).toEqual(tactic);
    expect(stored.length).toBeLessThan(2000);
});
