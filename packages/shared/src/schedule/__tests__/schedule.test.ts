import {
    agendaOf,
    entriesFrom,
    eventFormOf,
    eventFormSchema,
    eventsFromForm,
    groupMonthByDay,
    laterSessions,
    scheduleEventSchema,
    weeksOfMonth,
} from '..';

const event = (id, start, fields = {}) => ({ id, teamId: 'foxes', kind: 'game', start, ...fields });
const game = (id, date, fields = {}) => ({
    id,
    teamId: 'foxes',
    opponent: 'Hawks',
    date,
    homeAway: 'home',
    state: 'final',
    ...fields,
});
const pairs = (agenda) => agenda.map((entry) => [entry.event.id, entry.game?.id]);

const TRAINING = event('first', '2027-03-06T17:00', { kind: 'training', end: '2027-03-06T18:30' });

function save(original, changes, later = []) {
    let serial = 0;
    return eventsFromForm(eventFormSchema.parse({ ...eventFormOf(original), ...changes }), original, later, () => `new${++serial}`);
}

const problems = (changes) =>
    eventFormSchema
        .safeParse({ ...eventFormOf(TRAINING), ...changes })
        .error?.issues.map(({ path, message }) => `${path} ${message}`);

describe('the agenda', () => {
    test('an event follows its game to a new date and opponent, and keeps its length and place', () => {
        const planned = event('e', '2027-04-03T10:00', {
            end: '2027-04-03T12:00',
            place: 'Field 2',
            opponent: 'Owls',
            gameId: 'g',
        });
        expect(agendaOf([planned], [game('g', '2027-04-10T23:00')])).toMatchObject([
            { event: { start: '2027-04-10T23:00', end: '2027-04-11T01:00', place: 'Field 2', opponent: 'Hawks' } },
        ]);
    });

    test('a game with no event, and an event whose game was deleted, each stand alone', () => {
        const agenda = agendaOf([event('e', '2027-04-10T10:00', { gameId: 'gone' })], [game('g', '2027-04-03T10:00')]);
        expect(pairs(agenda)).toEqual([
            ['g', 'g'],
            ['e', undefined],
        ]);
    });

    test('a game made apart from its event shows once, on the nearer half of a doubleheader', () => {
        const events = [
            event('early', '2027-04-03T10:00', { opponent: 'hawks' }),
            event('late', '2027-04-03T13:00', { opponent: 'HAWKS' }),
        ];
        expect(pairs(agendaOf(events, [game('g', '2027-04-03T12:50')]))).toEqual([
            ['early', undefined],
            ['late', 'g'],
        ]);
    });

    test('a game never takes a training, or an event against someone else', () => {
        const events = [
            event('drill', '2027-04-03T09:00', { kind: 'training' }),
            event('owls', '2027-04-03T10:00', { opponent: 'Owls' }),
        ];
        expect(agendaOf(events, [game('g', '2027-04-03T10:30')])).toHaveLength(3);
    });

    test('what is next leaves out the past and what is final', () => {
        const agenda = agendaOf(
            [event('past', '2027-04-02T23:59'), event('tonight', '2027-04-03T19:00', { opponent: 'Owls' })],
            [game('g', '2027-04-03T10:00')]
        );
        expect(pairs(entriesFrom(agenda, '2027-04-03'))).toEqual([['tonight', undefined]]);
    });
});

describe('the event form', () => {
    test('weekly training runs to its last day, at one hour, and can be read back', () => {
        const sessions = save(TRAINING, { repeatUntil: '2027-03-20', place: '  ' });
        expect(sessions.map(({ id, start, end }) => `${id} ${start} ${end}`)).toEqual([
            'first 2027-03-06T17:00 2027-03-06T18:30',
            'new1 2027-03-13T17:00 2027-03-13T18:30',
            'new2 2027-03-20T17:00 2027-03-20T18:30',
        ]);
        expect(sessions.map((session) => scheduleEventSchema.parse(session))).toEqual(sessions);
    });

    test('a change carries to later sessions only when asked, and only in what was changed', () => {
        const [first, second, third] = save(TRAINING, { repeatUntil: '2027-03-20' });
        const later = laterSessions(second, [first, second, { ...third, note: 'Photo day' }]);
        const changes = { start: '2027-03-14T09:00', end: '2027-03-14T10:00', place: 'Gym' };
        expect(save(second, changes, later)).toHaveLength(1);
        expect(save(second, { ...changes, changeLater: true }, later)).toMatchObject([
            changes,
            { id: third.id, start: '2027-03-21T09:00', end: '2027-03-21T10:00', place: 'Gym', note: 'Photo day' },
        ]);
    });

    test('a game does not repeat, and needs no opponent yet', () => {
        const saved = save(TRAINING, { kind: 'game', repeatUntil: '2027-03-20', opponent: ' ' });
        expect(saved.map((stored) => scheduleEventSchema.parse(stored))).toEqual([{ ...TRAINING, kind: 'game', homeAway: 'home' }]);
    });

    test.each([
        [{ end: '2027-03-06T16:59' }, 'end schedule.errors.endBeforeStart'],
        [{ repeatUntil: '2027-03-05' }, 'repeatUntil schedule.errors.untilBeforeStart'],
        [{ repeatUntil: '2028-03-07' }, 'repeatUntil schedule.errors.untilTooFar'],
        [{ note: 'x'.repeat(1001) }, 'note common.errors.noteTooLong'],
        [{ kind: 'game', opponent: 'x'.repeat(61) }, 'opponent common.errors.nameTooLong'],
    ])('refusal %# names its field', (changes, problem) => {
        expect(problems(changes)).toEqual([problem]);
    });

    test('an opponent left behind in a hidden field does not block a training', () => {
        expect(problems({ opponent: 'x'.repeat(61) })).toBeUndefined();
    });
});

test('groupMonthByDay keeps the events of one month, by start day', () => {
    const starts = ['2027-03-31T23:30', '2027-04-03T10:00', '2027-04-03T13:00', '2027-04-30T23:30', '2028-04-03T10:00'];
    const events = starts.map((start) => event(start, start));
    expect(Object.fromEntries(groupMonthByDay(agendaOf(events, []), '2027-04-01'))).toEqual({
        '2027-04-03': [events[1], events[2]],
        '2027-04-30': [events[3]],
    });
});

test('a month is laid out in whole weeks from Sunday or Monday', () => {
    expect(weeksOfMonth('2027-02-14', 1).map((week) => week[0])).toEqual(['2027-02-01', '2027-02-08', '2027-02-15', '2027-02-22']);
    const january = weeksOfMonth('2027-01-31', 0).flat();
    expect([january.length, january[0], january.at(-1)]).toEqual([42, '2026-12-27', '2027-02-06']);
});
