import type { SignInProof } from '@rosinbook/shared/protocol';

export interface SignIn {
    /** Shows Google's prompt and resolves when it closes. Call it straight from a tap, or a browser blocks it. */
    prompt: () => Promise<void>;
    /** A proof can come after the prompt has closed, or at the next launch if Android ended the app meanwhile. */
    onProof: (listener: (proof: SignInProof) => void) => () => void;
}

export interface Secrets {
    get: (name: string) => Promise<string | null>;
    set: (name: string, text: string) => Promise<void>;
    remove: (name: string) => Promise<void>;
}
