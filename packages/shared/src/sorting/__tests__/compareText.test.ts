import { compareNames } from '..';

test('compareNames orders digits by value', () => {
    expect(['Play 10', 'Play 2'].sort(compareNames)).toEqual(['Play 2', 'Play 10']);
});

test('compareNames orders accented and lower-case letters with their base letter', () => {
    expect(['Ortiz', 'de la Cruz', 'Álvarez'].sort(compareNames)).toEqual(['Álvarez', 'de la Cruz', 'Ortiz']);
});
