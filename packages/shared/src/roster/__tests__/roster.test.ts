import { createPlayer, initialsOf, overallRating, parseJerseyNumber, shortNames, surnameOf, typedNumberSchema } from '..';

test.each([
    ['Mateo Ortiz', 'Ortiz', 'MO'],
    ['Elly de la Cruz', 'de la Cruz', 'EC'],
    ['John F. Walsh', 'Walsh', 'JW'],
    ['Eli B.', 'Eli B.', 'EB'],
    ['ichiro', 'ichiro', 'I'],
    ['山田 太郎', '山田 太郎', '山'],
    ['김민준', '김민준', '김'],
])('%s is shortened to %s, with initials %s', (name, surname, initials) => {
    expect([surnameOf(name), initialsOf(name)]).toEqual([surname, initials]);
});

test('namesakes get labels just long enough to tell them apart', () => {
    const names = ['Mateo Ortiz', 'Jun Kim', 'Jae Kim', 'Ben Kim', 'Sam Lee', 'Sam Lee'];
    const labels = shortNames(names.map((name, number) => ({ id: `p${number}`, name, number })));
    expect(Object.values(labels)).toEqual(['Ortiz', 'Jun Kim', 'Jae Kim', 'B. Kim', 'Sam Lee 4', 'Sam Lee 5']);
});

test.each([
    ['0', 0],
    [' #07 ', 7],
    ['４２', 42],
    ['100', undefined],
    ['-1', undefined],
    ['1.5', undefined],
    ['', undefined],
])('the number %j reads as %s', (typed, number) => {
    expect(parseJerseyNumber(typed)).toBe(number);
});

test("a teammate's number is refused, and an archived player's is free", () => {
    const schema = typedNumberSchema(
        [1, 2].map((number) => createPlayer({ id: `p${number}`, teamId: 't', name: 'A', number, archived: number === 2 }))
    );
    expect(schema.safeParse('1').error.issues.map(({ message }) => message)).toEqual(['common.errors.numberTaken']);
    expect(schema.parse('2')).toBe(2);
});

test('overall is the rounded mean of the six ratings', () => {
    expect(overallRating({ con: 84, pow: 62, spd: 78, fld: 88, eye: 71, arm: 82 })).toBe(78);
});
