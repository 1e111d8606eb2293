// Checks the modules and the permissions of the app's production export. Requires `npm run build:app -- --source-maps`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const APP_DIRECTORY = 'packages/mobile';
const ENTRY_MODULE = '/packages/mobile/index.tsx';
const NON_PRODUCTION_MODULE = /^\/(dev|test|e2e|bench)\/|^\/packages\/.*\/__tests__\//;
const EXPECTED_PERMISSIONS = [
    'INTERNET',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'VIBRATE',
    // Saving to photos on Android 12 and older.
    'WRITE_EXTERNAL_STORAGE',
];

function listBundledModules(platform) {
    const bundleDirectory = `${APP_DIRECTORY}/dist/_expo/static/js/${platform}`;
    const sourceMapFiles = readdirSync(bundleDirectory).filter((file) => file.endsWith('.map'));
    return sourceMapFiles.flatMap((file) => JSON.parse(readFileSync(`${bundleDirectory}/${file}`, 'utf8')).sources);
}

function listRequestedPermissions() {
    const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { cwd: APP_DIRECTORY });
    const { ios, _internal } = JSON.parse(output.toString());
    const iosPermissions = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    const androidPermissions = _internal.modResults.android.manifest.manifest['uses-permission']
        .map((element) => element.$)
        .filter((attributes) => attributes['tools:node'] !== 'remove')
        .map((attributes) => attributes['android:name'].split('.').at(-1));
    return [...iosPermissions, ...androidPermissions];
}

for (const platform of ['ios', 'android', 'web']) {
    const modules = listBundledModules(platform);
    const nonProductionModules = modules.filter((modulePath) => NON_PRODUCTION_MODULE.test(modulePath));
    assert.ok(modules.includes(ENTRY_MODULE), `The ${platform} bundle does not contain ${ENTRY_MODULE}.`);
    assert.deepEqual(nonProductionModules, []);
    console.log(`${platform}: ${modules.length} modules, none from dev/ or the tests`);
}

const requestedPermissions = listRequestedPermissions();
assert.deepEqual(new Set(requestedPermissions), new Set(EXPECTED_PERMISSIONS));
console.log(`Permissions: ${requestedPermissions.join(', ')}`);
