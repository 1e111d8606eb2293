import fc from 'fast-check';
import { nameSchema } from '../../schema';
import { publicName } from '../publicNames';

test.each([
    ['Mateo Ortiz', 'Mateo O.'],
    ['Mateo Ortiz Vega', 'Mateo O.'],
    ['Luz de la Cruz', 'Luz C.'],
    ['Ken Griffey Jr.', 'Ken G.'],
    ['Ken Griffey, Jr.', 'Ken G.'],
    ['Ortiz, Mateo', 'Mateo O.'],
    ['Sam "Ace" Whitlock', 'Sam W.'],
    ['eli brooks', 'eli B.'],
    ['Eli B.', 'Eli B.'],
    ['Íñigo Álvarez'.normalize('NFD'), 'Íñigo Á.'],
    ['Mateo', 'Mateo'],
    ['ﾀﾅｶﾊﾙﾄ', 'ﾀ○○○○ﾄ'],
    ['김민준', '김○준'],
    ['김민준'.normalize('NFD'), '김○준'],
    ['이준', '이○'],
    ['山田　太郎', '山○○郎'],
    ['𠮷田翔', '𠮷○翔'],
])('%s is shortened to %s', (name, shortened) => {
    expect(publicName(name, 'short')).toBe(shortened);
});

test('full names stay whole, and numbers only leaves no name', () => {
    expect(publicName('Mateo Ortiz', 'full')).toBe('Mateo Ortiz');
    expect(publicName('Mateo Ortiz', 'numbers')).toBeUndefined();
});

test('the server accepts any shortened name', () => {
    const names = fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' }).filter((name) => nameSchema.safeParse(name).success);
    fc.assert(
        fc.property(names, (name) => nameSchema.safeParse(publicName(name, 'short')).success),
        { seed: 5, examples: [[`${'a'.repeat(58)} b`]] }
    );
});
