import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { makeStyles } from '../../styles/theme';

/** A screen's ground. It shrinks for the keyboard, so a footer stays above it. */
export function Screen({ children }: PropsWithChildren): ReactElement {
    return (
        <KeyboardAvoidingView behavior="padding" style={useStyles().screen}>
            {children}
        </KeyboardAvoidingView>
    );
}

const useStyles = makeStyles((palette) => ({ screen: { flex: 1, backgroundColor: palette.background } }));
