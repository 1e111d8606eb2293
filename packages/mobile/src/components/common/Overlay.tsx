import {
    createContext,
    useContext,
    useEffect,
    useRef,
    useState,
    type Dispatch,
    type PropsWithChildren,
    type ReactElement,
    type SetStateAction,
} from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useModalKeys } from '../../hooks/useModalKeys';
import { OverlayBoundary } from './OverlayBoundary';

const OpenOverlays = createContext<object[]>([]);
const SetOpenOverlays = createContext<Dispatch<SetStateAction<object[]>>>(() => undefined);

export function OverlayStack({ children }: PropsWithChildren): ReactElement {
    const [open, setOpen] = useState<object[]>([]);
    return (
        <SetOpenOverlays value={setOpen}>
            <OpenOverlays value={open}>{children}</OpenOverlays>
        </SetOpenOverlays>
    );
}

const outOfReach = (covered: boolean): object => ({ 'aria-hidden': covered, ...(Platform.OS === 'web' && { inert: covered }) });

/** Keeps screen readers and the keyboard out of the screens while a sheet or dialog covers them. */
export function UnderOverlays({ children }: PropsWithChildren): ReactElement {
    return (
        <View collapsable={false} style={styles.fill} {...outOfReach(useContext(OpenOverlays).length > 0)}>
            {children}
        </View>
    );
}

interface Props extends PropsWithChildren {
    label: string;
    /** Android's Back, or Escape. */
    onRequestClose: () => void;
}

function Layer({ label, onRequestClose, children }: Props): ReactElement {
    const layer = useRef<View>(null);
    const [identity] = useState({});
    const open = useContext(OpenOverlays);
    const setOpen = useContext(SetOpenOverlays);
    const covered = open.includes(identity) && open.at(-1) !== identity;
    useModalKeys(layer, covered ? undefined : onRequestClose);

    useEffect(() => {
        setOpen((others) => [...others, identity]);
        return () => setOpen((all) => all.filter((other) => other !== identity));
    }, [identity, setOpen]);

    return (
        <View
            ref={layer}
            role="dialog"
            aria-label={label}
            onAccessibilityEscape={onRequestClose}
            style={styles.layer}
            {...outOfReach(covered)}
        >
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <View style={styles.fill}>
                    <OverlayBoundary onClose={onRequestClose}>{children}</OverlayBoundary>
                </View>
            </KeyboardAvoidingView>
        </View>
    );
}

/** What sheets and dialogs stand on. Its content renders at the root, outside the screen's own contexts. */
export function Overlay(props: Props): ReactElement {
    return (
        <Portal>
            <Layer {...props} />
        </Portal>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    layer: { flex: 1, overflow: 'hidden', outlineWidth: 0, outlineStyle: 'solid' },
});
