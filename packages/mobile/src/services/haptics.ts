import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

// A device without a motor rejects, and nothing depends on the buzz.
const ignoreFailure = (buzz: Promise<void>): void => void buzz.catch(() => undefined);

export const haptics = {
    select: (): void => ignoreFailure(selectionAsync()),
    tap: (): void => ignoreFailure(impactAsync(ImpactFeedbackStyle.Light)),
    confirm: (): void => ignoreFailure(impactAsync(ImpactFeedbackStyle.Medium)),
    succeed: (): void => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
    warn: (): void => ignoreFailure(notificationAsync(NotificationFeedbackType.Warning)),
};
