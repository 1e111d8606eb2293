import { APP_TEXTS } from '@rosinbook/shared/locales';
import { listPlayers, readRosterFile } from '@rosinbook/shared/rosterImport';
import { readFileSync } from 'node:fs';

function fail(message: string): never {
    console.error(message);
    process.exit(1);
}

const { refusals } = APP_TEXTS.en.data.import;
const sheet = readRosterFile(readFileSync(process.argv[2] ?? fail('Usage: npm run roster -- FILE')));
if (typeof sheet === 'string') fail(refusals[sheet]);

const { players } = listPlayers(sheet);
if (players.length === 0) fail(refusals.notARoster);
console.log(JSON.stringify(players.map(({ fields }) => ({ number: null, ...fields }))));
