import { router } from 'expo-router';

/** Back or, on a screen opened by its address, Home. */
export function goBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}
