import { useState, type Dispatch, type SetStateAction } from 'react';

/** State that resets to undefined whenever `resetKey` changes. */
export function useResettingState<Value>(resetKey: unknown): [Value | undefined, Dispatch<SetStateAction<Value | undefined>>] {
    const [value, setValue] = useState<Value>();
    const [previousResetKey, setPreviousResetKey] = useState(resetKey);
    if (previousResetKey !== resetKey) {
        setPreviousResetKey(resetKey);
        setValue(undefined);
    }
    return [value, setValue];
}
