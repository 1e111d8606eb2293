import type { RefCallback } from 'react';
import type { View } from 'react-native';

/** Only a browser has to be told that a view's touches are not its own. */
export const claimTouches: RefCallback<View> | undefined = undefined;
