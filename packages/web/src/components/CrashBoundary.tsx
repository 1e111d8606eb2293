import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { NoGame } from './NoGame';

interface State {
    crashed: boolean;
}

export class CrashBoundary extends Component<PropsWithChildren, State> {
    override state = { crashed: false };

    static getDerivedStateFromError(): State {
        return { crashed: true };
    }

    override render(): ReactNode {
        return this.state.crashed ? <NoGame reason="crashed" /> : this.props.children;
    }
}
