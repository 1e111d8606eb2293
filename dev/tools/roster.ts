import { APP_TEXTS } from '@rosinbook/shared/locales';
import { extractPlayers, parseRosterFile } from '@rosinbook/shared/rosterImport';
import { readFileSync } from 'node:fs';

const ERROR_MESSAGES = APP_TEXTS.en.data.import.errors;

function exitWithError(message: string): never {
    console.error(message);
    process.exit(1);
}

const filePath = process.argv[2] ?? exitWithError('Usage: npm run roster -- FILE');
const { value: table, error } = parseRosterFile(readFileSync(filePath));
if (error) exitWithError(ERROR_MESSAGES[error]);

const { playerRows } = extractPlayers(table);
if (playerRows.length === 0) exitWithError(ERROR_MESSAGES.noNameColumn);
console.log(JSON.stringify(playerRows.map(({ fields }) => ({ number: null, ...fields }))));
