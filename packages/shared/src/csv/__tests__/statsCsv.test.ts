import { buildBoxScoreCsv } from '..';
import { Scorer } from '../../game/__tests__/support/Scorer';
import { createI18n } from '../../i18n';
import { APP_TEXTS } from '../../locales';

const { game } = new Scorer({ innings: 1 }).tap('single', 'homeRun', 'out', 'out', 'out').tap('out', 'out', 'out');
const csvLines = buildBoxScoreCsv(game, 'Foxes', createI18n('en', APP_TEXTS).t).split('\r\n');

describe('the box score CSV', () => {
    test('has the line score, away team first', () => {
        expect(csvLines.slice(1, 3)).toEqual(['Foxes,2,2,2,0', 'Hawks,0,0,0,0']);
    });

    test("has each batter's line", () => {
        expect(csvLines).toContain('Batting,PA,AB,R,H,2B,3B,HR,RBI,BB,SO,HBP,SF,SB');
        expect(csvLines).toContain('Ben,1,1,1,1,0,0,1,2,0,0,0,0,0');
    });

    test('marks a pitch count that is a lower bound', () => {
        expect(csvLines).toContain('Ann,1.0,0,0,0,0,0,3+');
    });
});
