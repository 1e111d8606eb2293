// Checks the modules, fonts and native config of the app's production export. Requires `npm run build:app -- --source-maps`.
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

const APP_FONTS = [
    'Barlow_500Medium',
    'Barlow_600SemiBold',
    'BarlowCondensed_600SemiBold',
    'BarlowCondensed_700Bold',
    'MaterialCommunityIcons',
];
// On Android, expo-router imports Material Symbols unconditionally.
const EXPECTED_FONTS = { ios: APP_FONTS, android: [...APP_FONTS, 'MaterialSymbols_400Regular'], web: APP_FONTS };

function listBundledModules(platform) {
    const bundleDirectory = `${APP_DIRECTORY}/dist/_expo/static/js/${platform}`;
    const sourceMapFiles = readdirSync(bundleDirectory).filter((file) => file.endsWith('.map'));
    return sourceMapFiles.flatMap((file) => JSON.parse(readFileSync(`${bundleDirectory}/${file}`, 'utf8')).sources);
}

function readNativeConfig() {
    const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { cwd: APP_DIRECTORY });
    const { ios, _internal } = JSON.parse(output.toString());
    return { ios, android: _internal.modResults.android };
}

function getNativeSettings({ ios, android }) {
    const application = android.manifest.manifest.application[0].$;
    return {
        iosExcludeFromBackup: ios.infoPlist.RCTAsyncStorageExcludeFromBackup,
        iosSupportsRtl: ios.infoPlist.ExpoLocalization_supportsRTL,
        androidAllowBackup: application['android:allowBackup'],
        androidBackupRules: application['android:fullBackupContent'] ?? application['android:dataExtractionRules'],
        androidStorageMb: android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB')?.value,
        androidSupportsRtl: android.strings.resources.string.find((element) => element.$.name === 'ExpoLocalization_supportsRTL')
            ?._,
    };
}

function listRequestedPermissions({ ios, android }) {
    const iosPermissions = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    const androidPermissions = android.manifest.manifest['uses-permission']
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
    const fonts = modules.flatMap((modulePath) => /([^/]+)\.[ot]tf$/.exec(modulePath)?.[1] ?? []);
    assert.deepEqual(new Set(fonts), new Set(EXPECTED_FONTS[platform]));
    console.log(`${platform}: ${fonts.length} fonts and ${modules.length} modules, none from dev/ or the tests`);
}

const nativeConfig = readNativeConfig();
assert.deepEqual(getNativeSettings(nativeConfig), {
    iosExcludeFromBackup: false,
    iosSupportsRtl: false,
    androidAllowBackup: 'true',
    androidBackupRules: undefined,
    androidStorageMb: '256',
    androidSupportsRtl: 'false',
});

const requestedPermissions = listRequestedPermissions(nativeConfig);
assert.deepEqual(new Set(requestedPermissions), new Set(EXPECTED_PERMISSIONS));
console.log(`Permissions: ${requestedPermissions.join(', ')}`);
