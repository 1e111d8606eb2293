import { fileURLToPath } from 'node:url';

// This file and the bundle in dist/ are both one folder below the package, so one relative path serves both.
const fromPackage = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromPackage('src/migrations');
export const BUILT_PAGE_DIR = fromPackage('../web/dist');
