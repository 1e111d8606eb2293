import { spawnSync } from 'node:child_process';
import { prepareDevDatabase } from './database';

// The API's tests take their server from DATABASE_URL, whose local default only dev/ knows.
prepareDevDatabase().then(
    (databaseUrl) => {
        const env = { ...process.env, DATABASE_URL: databaseUrl };
        process.exitCode = spawnSync('npm test -w @rosinbook/api', { env, shell: true, stdio: 'inherit' }).status ?? 1;
    },
    (error: Error) => {
        console.error(error.message);
        process.exitCode = 1;
    }
);
