import styled from '@emotion/styled';
import { space } from '@rosinbook/shared/theme';
import { Fragment, type ReactElement } from 'react';
import { color, rem } from '../../styles/theme';

export type Term = [term: string, text: string];

export function Terms({ entries }: { entries: Term[] }): ReactElement {
    return (
        <List>
            {entries.map(([term, text]) => (
                <Fragment key={term}>
                    <dt>{term}</dt>
                    <dd>{text}</dd>
                </Fragment>
            ))}
        </List>
    );
}

const List = styled.dl({
    display: 'grid',
    gridTemplateColumns: 'fit-content(45%) 1fr',
    gap: `${space.sm}px ${space.lg}px`,
    padding: space.md,
    fontSize: rem(15),
    dt: { color: color.muted },
});
