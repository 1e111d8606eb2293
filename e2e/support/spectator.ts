import type { Page } from '@playwright/test';

/** "Harbor Hawks 3, Riverside Foxes 5", visitors first. Without a game, the reason why. */
export const headline = (page: Page) => page.getByRole('heading', { level: 1 });

/** The rows of the Live tab, newest first. */
export const plays = (page: Page) => page.getByRole('region', { name: 'Play-by-play' }).getByRole('listitem');

/** Reconnecting, stopped or suspended. Empty while all is well. */
export const notice = (page: Page) => page.getByRole('status');
