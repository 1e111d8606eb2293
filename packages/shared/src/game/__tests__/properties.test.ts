import { createI18n } from '../../i18n';
import { en } from '../../locales/en';
import {
    boxScore,
    describeStep,
    encodeGame,
    foldGame,
    gameSchema,
    gameSummarySchema,
    lineScore,
    otherSide,
    playerNames,
    recordEvent,
    REDO,
    SIDES,
    summarizeGame,
    UNDO,
    type Game,
    type GameEvent,
    type Scoresheet,
} from '..';
import { ANYTHING, CORRECTING, forRandomGames, PLAYING, SCORING } from './support/randomScoring';

const { t } = createI18n('en', { en });

function figures(game: Scoresheet) {
    const { now, steps } = foldGame(game);
    const runners = now.runners.map(({ base, playerId, pitcherId }) => [base, playerId, pitcherId]);
    return JSON.stringify([
        now.balls,
        now.strikes,
        now.outs,
        runners,
        steps.map(({ misfit }) => misfit),
        lineScore(game),
        boxScore(game),
    ]);
}

/** The events that a scorer who made no mistake would have entered, worked out with a plain list. */
function fairCopy({ journal }: Game) {
    let events: { id: number; event: GameEvent }[] = [];
    for (const { seq, event } of journal) {
        if (event.type === 'STATE' || event.type === 'UNDO' || event.type === 'REDO') continue;
        if (event.type === 'DELETE') events = events.filter(({ id }) => !event.targets.includes(id));
        else if (event.type === 'INSERT')
            events.splice(
                events.findIndex(({ id }) => id === event.before),
                0,
                { id: seq, event: event.event }
            );
        else if (event.type === 'AMEND' || event.type === 'EDIT') {
            for (const edit of event.type === 'EDIT' ? event.edits : [event])
                events.find(({ id }) => id === edit.target)!.event = edit.event;
        } else events.push({ id: seq, event });
    }
    return events.map(({ event }, index) => ({ seq: index + 1, event }));
}

test('any play followed by Undo restores the state, and Redo brings it back', () => {
    forRandomGames(SCORING, 20, ({ game }, earlier) => {
        if (game.journal.at(-1)!.event.type === 'AMEND') return;
        const undone = recordEvent(game, UNDO);
        expect(foldGame({ ...undone, setup: { ...undone.setup } }).now).toEqual(foldGame(earlier).now);
        expect(figures(recordEvent(undone, REDO))).toBe(figures(game));
    });
});

test('batters and placed runners equal runs plus outs plus runners left', () => {
    forRandomGames(PLAYING, 40, ({ game, box }) => {
        for (const side of SIDES) {
            const placed = foldGame(game).steps.filter(({ event }) => event.type === 'PLACE' && event.side === side).length;
            const { battingTotal, leftOnBase, unassignedOuts } = box[side];
            const outs = box[otherSide(side)].pitchingTotal.outs - unassignedOuts;
            expect(battingTotal.pa + placed).toBe(battingTotal.r + outs + leftOnBase);
        }
    });
});

test('no key, chip or menu ever records a play that does not fit', () => {
    forRandomGames(SCORING, 120, (s) => expect(s.misfits).toEqual([]));
});

test('an edited history gives the same result as entering the corrected game from scratch', () => {
    forRandomGames(CORRECTING, 30, ({ game }) => {
        expect(figures(game)).toBe(figures({ setup: { ...game.setup }, journal: fairCopy(game) }));
    });
});

test('no sequence of edits makes the fold throw, or the rows stop adding up', () => {
    forRandomGames(ANYTHING, 40, ({ now, box, rows }) => {
        expect(now.outs).toBeLessThan(3);
        expect(now.runners.map(({ base }) => base).join('')).toMatch(/^3?2?1?$/);
        for (const side of SIDES) {
            const { runs, hits, errors, line } = now[side];
            const [batted, allowed] = [box[side].battingTotal, box[otherSide(side)].pitchingTotal];
            const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);
            const totals = [sum(line), batted.r, allowed.r, batted.h, allowed.h, sum(Object.values(box[side].errors)), batted.pa];
            expect(totals).toEqual([runs, runs, runs, hits, hits, errors, allowed.bf]);
            expect(Math.max(batted.rbi, allowed.er)).toBeLessThanOrEqual(runs);
        }
        for (const { step } of rows.slice(-2)) expect(describeStep(step, t, playerNames(now, t)).title).toMatch(/^[^{]+\.$/);
    });
});

test('a restart after any write loses nothing', () => {
    const plain = (value: unknown) => JSON.parse(JSON.stringify(value));
    forRandomGames(ANYTHING, 8, ({ game }) => {
        const read = gameSchema.parse(plain(encodeGame(game)));
        expect(read).toEqual(game);
        expect(gameSummarySchema.parse(plain(summarizeGame(game)))).toEqual(summarizeGame(read));
    });
});
