import { query } from './database';

try {
    if (!process.env.DATABASE_URL) throw new Error('it is not set; `npm run test:api` gives the local default');
    await query(process.env.DATABASE_URL, 'SELECT 1');
} catch (error) {
    console.error(`These tests need DATABASE_URL to reach PostgreSQL as a role that may create databases (${error.message}).`);
    process.exitCode = 1;
}
