import { chromium, type Page } from '@playwright/test';
import { createPlayer } from '@rosinbook/shared/roster';
import { brand } from '@rosinbook/shared/theme';
import { DEFAULT_UNIFORM, type Uniform } from '@rosinbook/shared/uniform';
import path from 'node:path';
import { APP_URL, buildApp, serveApp } from '../browser/appBuild';
import { chromiumOptions, VIEWPORTS } from '../browser/chromium';
import { seedStorage } from '../browser/seedStorage';
import { FOXES } from '../demo/foxes';

const OUTPUT = path.join(__dirname, '../../.cache/uniforms.png');
const COLUMNS = 6;

const allIn = (color: string): Uniform => ({ pattern: 'solid', primary: color, secondary: color, numberColor: color });

const HARD_CASES: [team: string, player: string, uniform?: Uniform][] = [
    ['All white', 'Mia Lin', allIn(brand.white)],
    ['All black', 'Mia Lin', allIn(brand.black)],
    ['Northwest Woodlands Community Mammoths Under Twelve Maroon', 'Ana Wojciechowski-Montgomery'],
    ['Águilas de San Pedro', 'José de la Cruz Peña'],
    ['多摩川リバーフォックス', '山田 太郎'],
    ['한강 호랑이', '김민준'],
    ['臺北飛鷹', '陳志明'],
];

async function openDesigner(page: Page, name: string, playerName: string, uniform = DEFAULT_UNIFORM): Promise<void> {
    const player = createPlayer({ id: 'model', teamId: FOXES.id, name: playerName, number: 48 });
    await seedStorage(page, { team: [{ ...FOXES, name, uniform }], player: [player] });
    await page.goto(`${APP_URL}/uniform`);
}

async function photographAll(page: Page): Promise<string[]> {
    const figures: string[] = [];
    const photograph = async (caption: string): Promise<void> => {
        const image = await page.getByTestId('jersey-stage').screenshot();
        figures.push(`<div><img width="100%" src="data:image/png;base64,${image.toString('base64')}">${caption}</div>`);
    };
    const photographChoices = async (): Promise<void> => {
        const choices = page.getByRole('radio').filter({ has: page.getByTestId('jersey-front') });
        await choices.first().waitFor();
        for (let index = 0; index < (await choices.count()); index++) {
            await choices.nth(index).click();
            await photograph((await choices.nth(index).getAttribute('aria-label')) ?? '');
        }
    };

    await openDesigner(page, 'Foxes', 'Mateo Ortiz');
    await page.getByRole('radio', { name: 'Pattern and colors' }).click();
    await photographChoices();
    await openDesigner(page, FOXES.name, 'Mateo Ortiz');
    await page.getByRole('radiogroup', { name: 'National-team style' }).getByRole('radio').first().waitFor();
    await photographChoices();
    for (const hardCase of HARD_CASES) {
        await openDesigner(page, ...hardCase);
        await photograph(hardCase[0]);
    }
    return figures;
}

/** One picture of every pattern and preset, and of the names and colours that are hardest to letter. */
async function drawContactSheet(): Promise<void> {
    await buildApp();
    const [server, browser] = await Promise.all([serveApp(), chromium.launch(chromiumOptions())]);
    try {
        const figures = await photographAll(await browser.newPage({ viewport: VIEWPORTS.phone, locale: 'en-US' }));
        const sheet = await browser.newPage({ viewport: { width: COLUMNS * 320, height: 600 } });
        const grid = `display: grid; grid-template-columns: repeat(${COLUMNS}, 1fr); gap: 6px; font: 14px sans-serif`;
        await sheet.setContent(`<body style="${grid}">${figures.join('')}</body>`);
        await sheet.screenshot({ path: OUTPUT, fullPage: true });
        console.log(OUTPUT);
    } finally {
        await browser.close();
        server.close();
    }
}

void drawContactSheet();
