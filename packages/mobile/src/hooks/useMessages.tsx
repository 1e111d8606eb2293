import { createContext, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useProvided } from './useProvided';

interface Question {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    destructive?: boolean;
}

interface Snack {
    message: string;
    /** Adds an Undo button. */
    onUndo?: () => void;
}

interface Senders {
    ask: (question: Question) => Promise<boolean>;
    showSnack: (snack: Snack) => void;
}

interface Showing {
    question?: Question & { answer: (confirmed: boolean) => void };
    snack?: Snack & { serial: number; dismiss: () => void };
}

const SendersContext = createContext<Senders | undefined>(undefined);
const ShowingContext = createContext<Showing | undefined>(undefined);

/** An awaitable confirmation, for what cannot be undone. */
export const useAsk = (): Senders['ask'] => useProvided(SendersContext).ask;
export const useSnackbar = (): Senders['showSnack'] => useProvided(SendersContext).showSnack;
export const useShowingMessages = (): Showing => useProvided(ShowingContext);

export function MessagesProvider({ children }: PropsWithChildren): ReactElement {
    const [question, setQuestion] = useState<Showing['question']>();
    const [snack, setSnack] = useState<Showing['snack']>();

    const senders = useMemo<Senders>(
        () => ({
            ask: async (asked) => {
                const isConfirmed = await new Promise<boolean>((answer) => setQuestion({ ...asked, answer }));
                setQuestion(undefined);
                // An earlier Undo must not outlive the confirmed action: it could restore a record of a deleted team.
                if (isConfirmed) setSnack(undefined);
                return isConfirmed;
            },
            showSnack: (next) =>
                setSnack((last) => ({ ...next, serial: (last?.serial ?? 0) + 1, dismiss: () => setSnack(undefined) })),
        }),
        []
    );

    return (
        <SendersContext value={senders}>
            <ShowingContext value={{ question, snack }}>{children}</ShowingContext>
        </SendersContext>
    );
}
