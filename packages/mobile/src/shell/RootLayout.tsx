import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { CrashScreen } from '../screens/recovery/CrashScreen';
import { useLiveSharing } from '../state/broadcasts/useLiveSharing';
import { useAppSelector } from '../state/hooks';
import { selectHasTeam } from '../state/teams/selectors';
import { StorageBanner } from './StorageBanner';
import { useReopenGame } from './useReopenGame';

function Screens(): ReactElement {
    useReopenGame();
    return <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={CrashScreen} />;
}

export function RootLayout(): ReactElement {
    useLiveSharing();
    return <StorageBanner>{useAppSelector(selectHasTeam) ? <Screens /> : <OnboardingScreen />}</StorageBanner>;
}
