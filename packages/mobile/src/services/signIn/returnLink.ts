import { SIGN_IN_RETURN_PATH } from '@rosinbook/shared/protocol';
import { maybeCompleteAuthSession } from 'expo-web-browser';

export const isReturnLink = (url: string): boolean => url.includes(`/${SIGN_IN_RETURN_PATH}#`);

/** On Android the link also reaches the router, which has no screen for it. */
export function keepReturnLinkFromRouter({ path, initial }: { path: string; initial: boolean }): string | null {
    if (!isReturnLink(path)) return path;
    return initial ? '/' : null;
}

/** True in a browser's sign-in popup, once it has handed Google's answer to the tab that opened it. */
export const finishSignInPopup = (): boolean => maybeCompleteAuthSession().type === 'success';
