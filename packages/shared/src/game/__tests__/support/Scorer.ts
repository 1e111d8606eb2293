import { FIELD_POSITIONS } from '../../../roster';
import {
    boxScore,
    createGame,
    currentBatter,
    DEFAULT_GAME_RULES,
    foldGame,
    lastPlayPanel,
    nextSteps,
    playLog,
    playerOf,
    pressKey,
    recordEvent,
    runnerMenu,
    START_GAME,
    type Game,
    type GameRules,
    type HomeAway,
    type JournalEvent,
    type ScoringKey,
} from '../..';

export const NINE = ['ann', 'ben', 'cal', 'dee', 'eli', 'fay', 'gus', 'hal', 'ida'];
export const BENCH = ['jon', 'kim', 'lou'];

interface Options extends Partial<GameRules> {
    homeAway?: HomeAway;
    order?: string[];
    everyoneBats?: boolean;
    designatedHitter?: string;
}

/** Scores a game as the screens do. Unless told otherwise we are the visitors, so Ann leads off; she also pitches. */
export class Scorer {
    game: Game;

    constructor({
        homeAway = 'away',
        everyoneBats,
        order = everyoneBats ? [...NINE, ...BENCH] : NINE,
        designatedHitter,
        ...rules
    }: Options = {}) {
        const slots = Object.fromEntries(FIELD_POSITIONS.slice(0, order.length).map((position, index) => [position, NINE[index]]));
        const draft = createGame({
            id: 'game',
            teamId: 'team',
            opponent: 'Hawks',
            date: '2027-04-05T10:00',
            homeAway,
            rules: { ...DEFAULT_GAME_RULES, ...rules },
            players: [...NINE, ...BENCH].map((id, number) => ({ id, number, name: id.charAt(0).toUpperCase() + id.slice(1) })),
            lineup: {
                slots: { ...slots, ...(designatedHitter && { DH: designatedHitter }) },
                battingOrder: order,
                formation: 'standard',
                orderMode: everyoneBats ? 'everyone' : 'nine',
            },
        });
        this.game = recordEvent(draft, START_GAME);
    }

    get now() {
        return foldGame(this.game).now;
    }

    get box() {
        return boxScore(this.game);
    }

    get rows() {
        return playLog(this.game).flatMap(({ rows }) => rows);
    }

    get misfits() {
        return this.rows.flatMap(({ misfit }) => misfit ?? []);
    }

    get batter() {
        return currentBatter(this.now)?.playerId;
    }

    /** First, second and third. */
    get bases() {
        return [1, 2, 3].map((base) => this.now.runners.find((runner) => runner.base === base)?.playerId ?? null);
    }

    get offers() {
        return nextSteps(this.game).map(({ kind }) => kind);
    }

    get panel() {
        return lastPlayPanel(this.game)!;
    }

    player(id: string) {
        return playerOf(this.now, id) ?? { id };
    }

    batting(id: string) {
        return [...this.box.us.batting, ...this.box.them.batting].find(({ playerId }) => playerId === id)!.line;
    }

    pitcher(id: string) {
        return [...this.box.us.pitching, ...this.box.them.pitching].find(({ playerId }) => playerId === id)!;
    }

    record(event: JournalEvent | undefined) {
        if (!event) throw new Error('That is not on offer');
        this.game = recordEvent(this.game, event);
        return this;
    }

    tap(...keys: ScoringKey[]) {
        for (const key of keys) this.record(pressKey(this.game, key).event);
        return this;
    }

    /** Three up, three down. */
    quietHalves(count: number) {
        return this.tap(...Array<ScoringKey>(count * 3).fill('out'));
    }

    variant(id: string) {
        return this.record(this.panel.variants.find((choice) => choice.id === id)?.event);
    }

    /** A chip in the row of the runner who started on `from`; 0 is the batter. */
    chip(from: number, id: string) {
        const row = this.panel.runners.find((runner) => runner.from === from)!;
        return this.record([...row.bases, ...row.marks].find((choice) => choice.id === id)?.event);
    }

    runner(base: number, id: string) {
        return this.record(runnerMenu(this.now, base).find((choice) => choice.id === id)?.event);
    }

    accept(kind: string) {
        return this.record(nextSteps(this.game).find((offer) => offer.kind === kind)?.event);
    }
}
