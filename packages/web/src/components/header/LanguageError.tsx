import styled from '@emotion/styled';
import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { color, GUTTER, MASTHEAD_HEIGHT, rem } from '../../styles/theme';
import { Button, Card } from '../common';

/** Browsers cache a failed `import()`, so a retry has to reload the page. */
export function LanguageError({ onDismiss }: { onDismiss: () => void }): ReactElement {
    const { t } = useTranslation();
    return (
        <Popover role="alert">
            <p>{t('spectator.languageFailed')}</p>
            <Actions>
                <DismissButton onClick={onDismiss}>{t('spectator.close')}</DismissButton>
                <Button onClick={() => location.reload()}>{t('spectator.tryAgain')}</Button>
            </Actions>
        </Popover>
    );
}

const Popover = styled(Card)({
    position: 'absolute',
    top: MASTHEAD_HEIGHT,
    insetInline: GUTTER,
    zIndex: 2,
    maxWidth: rem(400),
    marginLeft: 'auto',
    padding: space.lg,
    color: color.text,
    boxShadow: `0 4px 16px ${color.shadow}`,
});
const Actions = styled.div({ display: 'flex', flexWrap: 'wrap', justifyContent: 'end', gap: space.sm, marginTop: space.md });
const DismissButton = styled(Button)({ color: color.primary, background: color.primaryTint });
