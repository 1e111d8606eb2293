import { autoLineup, lineupAsText } from '..';
import { createI18n } from '../../i18n';
import { en } from '../../locales/en';
import { blank, twelve } from './roster';

it('lists the order, a pitcher who does not bat and the bench, and leaves out the absent', () => {
    const lineup = autoLineup(
        { ...blank, formation: 'shiftLeft', orderMode: 'withDH', dhBatsForPitcher: true, absent: ['z'] },
        twelve
    );
    const [heading, order, others] = lineupAsText(lineup, twelve, 'Cats & Dogs', createI18n('en', { en }).t).split('\n\n');
    expect(heading).toBe('Cats & Dogs · Saturday\nFormation: Shift Left');
    expect(order).toMatch(/^1\. C #2 · C\n(.+\n){7}9\. x #10 · DH$/);
    expect(others).toBe('Pitcher: P #1\nBench: y #11');
});
