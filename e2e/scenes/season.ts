import { createGame } from '@rosinbook/shared/game';
import { demoSeason } from '../../dev/demo/demoSeason';
import { FOXES } from '../../dev/demo/foxes';
import { createLargeRoster } from '../../dev/demo/largeRoster';
import { button, dialog, openApp, radio, shown } from '../support/app';
import { day, table } from '../support/season';
import type { Scene } from './scene';

const TODAY = '2027-06-17';

/** Opens `path` on `TODAY`, with `gameCount` final games stored. */
async function openSeason(page, path, gameCount) {
    await page.clock.setSystemTime(new Date(`${TODAY}T12:00`));
    await openApp(page, path, demoSeason({ games: gameCount, today: TODAY }));
}

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Scrolls the screen until `locator` is just under the app bar. */
function scrollToElement(locator) {
    return locator.evaluate((element) => {
        element.style.scrollMarginTop = '24px';
        element.scrollIntoView();
    });
}

async function openEventPicker(page, t, pickerIndex) {
    await openSeason(page, '/event/new', 0);
    await button(page, new RegExp(`^${t('schedule.form.start')}: `))
        .nth(pickerIndex)
        .tap();
    await page.getByRole('dialog').waitFor();
}

const STATS_SCENES: Scene[] = [
    {
        name: 'stats-empty',
        async open(page, t) {
            await openApp(page, '/stats');
            await shown(page, t('stats.emptyTitle')).waitFor();
        },
    },
    {
        name: 'stats-one-final-score',
        async open(page, t) {
            const details = { id: 'opener', teamId: FOXES.id, opponent: 'Owls', date: `${TODAY}T10:00`, rules: FOXES.rules };
            await openApp(page, '/stats', { game: [createGame({ ...details, homeAway: 'home', finalScore: { us: 7, them: 4 } })] });
            await shown(page, t('stats.unscored', { count: 1 })).waitFor();
        },
    },
    {
        name: 'stats-record',
        async open(page, t) {
            await openSeason(page, '/stats', 8);
            await table(page, t('baseball.battingTitle')).waitFor();
        },
    },
    {
        name: 'stats-sixty-games',
        async open(page, t) {
            await openSeason(page, '/stats', 60);
            await button(page, `${t('stats.season')}: 2027`).tap();
            await radio(page, t('stats.allTime')).tap();
            await button(page, `${t('stats.season')}: ${t('stats.allTime')}`).waitFor();
        },
    },
    {
        name: 'stats-forty-players',
        async open(page, t) {
            await openApp(page, '/stats', createLargeRoster());
            await scrollToElement(radio(page, t('baseball.battingTitle')));
        },
    },
    {
        name: 'stats-pitching-and-leaders',
        async open(page, t) {
            await openSeason(page, '/stats', 8);
            await radio(page, t('baseball.pitchingTitle')).tap();
            await scrollToElement(radio(page, t('baseball.pitchingTitle')));
        },
    },
    {
        name: 'stats-trends',
        async open(page, t) {
            await openSeason(page, '/stats', 30);
            await scrollToElement(getHeading(page, t('stats.charts.runsByInning')));
        },
    },
    {
        name: 'stats-season-sheet',
        async open(page, t) {
            await openSeason(page, '/stats', 1);
            await button(page, `${t('stats.season')}: 2027`).tap();
            await dialog(page, t('stats.season')).waitFor();
        },
    },
    {
        name: 'stats-glossary-sheet',
        async open(page, t) {
            await openSeason(page, '/stats', 1);
            await button(page, t('stats.glossary')).tap();
            await dialog(page, t('stats.glossary')).waitFor();
        },
    },
];

const PLAYER_SCENES: Scene[] = [
    {
        name: 'player-empty',
        async open(page, t) {
            await openApp(page, '/player/ortiz');
            await shown(page, t('player.noGames')).waitFor();
        },
    },
    {
        name: 'player-compared',
        async open(page, t) {
            await openSeason(page, '/player/lin', 8);
            await button(page, t('player.compare')).tap();
            await radio(page, /Jun Kim/).tap();
            await page.getByRole('img', { name: /Jun Kim/ }).waitFor();
        },
    },
    {
        name: 'player-compare-sheet',
        async open(page, t) {
            await openApp(page, '/player/ortiz');
            await button(page, t('player.compare')).tap();
            await dialog(page, t('player.compareWith')).waitFor();
        },
    },
    {
        name: 'player-season-lines',
        async open(page, t) {
            await openSeason(page, '/player/tanaka', 8);
            await scrollToElement(getHeading(page, t('baseball.battingTitle')));
        },
    },
    {
        name: 'player-game-log',
        async open(page, t) {
            await openSeason(page, '/player/tanaka', 8);
            await scrollToElement(getHeading(page, t('player.gameLog')));
        },
    },
];

const SCHEDULE_SCENES: Scene[] = [
    {
        name: 'schedule-empty',
        async open(page, t) {
            await page.clock.setSystemTime(new Date(`${TODAY}T12:00`));
            await openApp(page, '/schedule');
            await shown(page, t('schedule.emptyTitle')).waitFor();
        },
    },
    {
        name: 'schedule-month',
        async open(page) {
            await openSeason(page, '/schedule', 4);
            await day(page, '2027-06-16').tap();
        },
    },
    {
        name: 'schedule-form-errors',
        async open(page, t) {
            await openSeason(page, '/event/new', 0);
            await page.getByRole('switch').tap();
            await button(page, t('schedule.form.addEnd')).tap();
            await button(page, new RegExp(`^${t('schedule.form.end')}: `))
                .first()
                .tap();
            await page.getByRole('dialog').getByTestId('day-2027-06-16').tap();
            await shown(page, t('schedule.errors.endBeforeStart')).waitFor();
        },
    },
    {
        name: 'schedule-form-game',
        async open(page, t) {
            await openSeason(page, '/event/fixture-1', 0);
            await shown(page, t('schedule.deleteEvent')).waitFor();
        },
    },
    {
        name: 'schedule-form-series',
        async open(page, t) {
            await openSeason(page, `/event/training-${TODAY}`, 0);
            await scrollToElement(shown(page, t('schedule.deleteEvent')));
        },
    },
    { name: 'schedule-date-sheet', open: (page, t) => openEventPicker(page, t, 0) },
    {
        name: 'schedule-year-sheet',
        async open(page, t) {
            await openEventPicker(page, t, 0);
            await button(page.getByRole('dialog'), /2027/).tap();
            await button(page, t('schedule.picker.next.year')).waitFor();
        },
    },
    { name: 'schedule-time-sheet', open: (page, t) => openEventPicker(page, t, 1) },
];

export const SEASON_SCENES: Scene[] = [...STATS_SCENES, ...PLAYER_SCENES, ...SCHEDULE_SCENES];
