import { createI18n } from '../../i18n';
import { en } from '../../locales/en';
import { ja } from '../../locales/ja';
import { changePitcher, describeStep, halfName, inningName, newOpponent, pinchHit, playerNames } from '..';
import { Scorer } from './support/Scorer';

const english = createI18n('en', { en }).t;
const japanese = createI18n('ja', { ja }).t;

function words(s: Scorer, t = english) {
    const { badge, title, detail } = describeStep(s.panel.step, t, playerNames(s.now, t));
    return `${badge} | ${title} ${detail}`.trim();
}

test('plays are told with their runners', () => {
    const s = new Scorer();
    expect(words(s.tap('ball'))).toBe('1-0 | Ball. 1-0 to Ann.');
    expect(words(s.tap('triple'))).toBe('3B | Ann triples. 2 pitches.');
    expect(words(s.tap('single'))).toBe('1B | Ben singles. Ann scores.');
    expect(words(s, japanese)).toBe('単打 | Ben、単打。 Ann、生還。');
    expect(words(s.runner(1, 'steal').chip(1, 'third').chip(1, 'onError'))).toBe(
        'SB | Ben steals second. Ben to third on an error.'
    );
    expect(words(s.tap('out').variant('fly').chip(3, 'home'))).toBe('SF | Cal hits a sacrifice fly. Ben scores. 1 out.');
});

test('opponents go by their role until they have a number or a name', () => {
    const s = new Scorer();
    expect(words(s.tap('ball').record(changePitcher(s.now, 'them', newOpponent(s.now))))).toBe(
        'SUB | Pitcher 2 comes in to pitch.'
    );
    s.quietHalves(1);
    expect(words(s.record(pinchHit(s.now, { ...newOpponent(s.now), number: 0 })))).toBe('SUB | #0 bats for Batter 1.');
    expect(words(s.record(pinchHit(s.now, { ...newOpponent(s.now), name: 'Rafa S.' })).tap('foul'))).toBe(
        '0-1 | Foul. 0-1 to Rafa S.'
    );
});

test('innings are named in each language’s way', () => {
    expect([1, 2, 3, 4, 11, 21].map((inning) => inningName(inning, english))).toEqual(['1st', '2nd', '3rd', '4th', '11th', '21st']);
    expect([english, japanese].map((t) => halfName({ inning: 3, half: 'bottom' }, t))).toEqual(['Bottom 3rd', '3回裏']);
});
