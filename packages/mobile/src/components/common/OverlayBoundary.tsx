import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from './EmptyView';
import { Screen } from './Screen';

interface Props extends PropsWithChildren {
    onClose: () => void;
}

function Recovery({ onClose }: Props): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen>
            <EmptyView
                title={t('common.crash.title')}
                message={t('common.crash.message')}
                action={{ label: t('common.close'), onPress: onClose }}
            />
        </Screen>
    );
}

/** Sheets and dialogs render outside their screen, so the router's error boundary does not cover them. */
export class OverlayBoundary extends Component<Props, { crashed: boolean }> {
    override state = { crashed: false };

    static getDerivedStateFromError(): { crashed: boolean } {
        return { crashed: true };
    }

    override render(): ReactNode {
        return this.state.crashed ? <Recovery onClose={this.props.onClose} /> : this.props.children;
    }
}
