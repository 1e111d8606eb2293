import 'tsx/cjs';
import { LANGUAGES, type Language } from '@rosinbook/shared/i18n';
import { APP_TEXTS } from '@rosinbook/shared/locales';
import { brand } from '@rosinbook/shared/theme';
import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const ANDROID_STORAGE_MB = 256;
/** Declared by the project template and by libraries. The system photo picker needs no permission. */
const UNUSED_ANDROID_PERMISSIONS = [
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
];

/** Android caps AsyncStorage at 6 MB unless told otherwise. */
const withRoomyStorage: ConfigPlugin = (config) =>
    withGradleProperties(config, (gradle) => {
        const key = 'AsyncStorage_db_size_in_MB';
        const others = gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key);
        return { ...gradle, modResults: [...others, { type: 'property', key, value: String(ANDROID_STORAGE_MB) }] };
    });

function permissionPrompts(language: Language): [locale: string, texts: { ios: Record<string, string> }] {
    const { pick, save } = APP_TEXTS[language].share.permissions;
    return [
        language === 'zh-TW' ? 'zh-Hant' : language,
        { ios: { NSPhotoLibraryUsageDescription: pick, NSPhotoLibraryAddUsageDescription: save } },
    ];
}

/** `assets` is the way from the project that uses this config to the app's pictures. */
export function appConfig(assets: string): ExpoConfig {
    const { pick, save } = APP_TEXTS.en.share.permissions;
    return withRoomyStorage({
        name: 'Rosinbook',
        slug: 'rosinbook',
        scheme: 'rosinbook',
        version: '1.0.0',
        orientation: 'portrait',
        userInterfaceStyle: 'automatic',
        backgroundColor: brand.navy,
        icon: `${assets}/icon.png`,
        locales: Object.fromEntries(LANGUAGES.map(permissionPrompts)),
        ios: {
            bundleIdentifier: 'app.rosinbook',
            supportsTablet: true,
            config: { usesNonExemptEncryption: false },
            infoPlist: { RCTAsyncStorageExcludeFromBackup: false, CFBundleAllowMixedLocalizations: true },
        },
        android: {
            package: 'app.rosinbook',
            allowBackup: true,
            adaptiveIcon: {
                foregroundImage: `${assets}/adaptive-icon.png`,
                monochromeImage: `${assets}/adaptive-icon.png`,
                backgroundColor: brand.navy,
            },
            blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
        },
        web: { output: 'single', favicon: `${assets}/favicon.png`, themeColor: brand.navy },
        plugins: [
            'expo-router',
            // On a device with a right-to-left locale, React Native would mirror the field and swap first base with third.
            ['expo-localization', { supportsRTL: false }],
            ['expo-splash-screen', { image: `${assets}/splash.png`, imageWidth: 160, backgroundColor: brand.navy }],
            ['expo-image-picker', { photosPermission: pick, cameraPermission: false, microphonePermission: false }],
            ['expo-media-library', { photosPermission: pick, savePhotosPermission: save, granularPermissions: [] }],
            ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
        ],
    });
}

export default (): ExpoConfig => appConfig('./assets');
