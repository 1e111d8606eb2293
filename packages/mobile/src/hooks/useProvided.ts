import { useContext, type Context } from 'react';

export function useProvided<Value>(context: Context<Value | undefined>): Value {
    const value = useContext(context);
    if (value === undefined) throw new Error('This component must be rendered inside its provider.');
    return value;
}
