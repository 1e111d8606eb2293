import styled from '@emotion/styled';
import { mdiSubdirectoryArrowRight } from '@mdi/js';
import { space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CJK, color, media, rem } from '../../styles/theme';
import { Card, Icon } from '../common';
import { Terms } from './Terms';

export type Figure = number | string;

interface Props {
    title: string;
    columns: { head: string; meaning: string }[];
    rows: { playerId: string; name: string; note?: string; substitute?: boolean; figures: Figure[] }[];
    totals: Figure[];
}

const cellsOf = (figures: Figure[]): ReactElement[] =>
    figures.map((figure, column) => (
        <td key={column} data-zero={figure === 0}>
            {figure}
        </td>
    ));

export function BoxTable({ title, columns, rows, totals }: Props): ReactElement {
    const { t } = useTranslation();
    return (
        <Card>
            <Scroller role="group" aria-label={title} tabIndex={0}>
                <table>
                    <thead>
                        <tr>
                            <Title scope="col">{title}</Title>
                            {columns.map(({ head, meaning }) => (
                                <Head key={meaning} scope="col" title={meaning}>
                                    {head}
                                </Head>
                            ))}
                        </tr>
                    </thead>
                    <tbody>
                        {rows.map(({ playerId, name, note, substitute, figures }) => (
                            <tr key={playerId}>
                                <Name scope="row">
                                    {substitute && <Icon path={mdiSubdirectoryArrowRight} size={14} />}
                                    {name} <Note>{note}</Note>
                                </Name>
                                {cellsOf(figures)}
                            </tr>
                        ))}
                    </tbody>
                    <tfoot>
                        <tr>
                            <Name scope="row">{t('baseball.totals')}</Name>
                            {cellsOf(totals)}
                        </tr>
                    </tfoot>
                </table>
            </Scroller>
            <Legend>
                <summary>{t('spectator.box.legend')}</summary>
                <Terms entries={columns.map(({ head, meaning }) => [head, meaning])} />
            </Legend>
        </Card>
    );
}

const Scroller = styled.div({
    overflowX: 'auto',
    containerType: 'inline-size',
    'tbody tr > *, tfoot tr > *': { height: rem(40), borderTop: `1px solid ${color.hairline}` },
    'td:last-of-type, thead th:last-of-type': { paddingRight: space.sm },
    td: { padding: '0 2px', fontWeight: 600, whiteSpace: 'nowrap' },
    'tbody td[data-zero=true]': { fontWeight: 500, color: color.muted },
    tfoot: { background: color.primaryTint },
    [media.tiny]: { fontSize: rem(15) },
});
const Name = styled.th({
    minWidth: rem(84),
    padding: `${space.xs}px 0 ${space.xs}px ${space.md}px`,
    textAlign: 'left',
    overflowWrap: 'anywhere',
    fontVariantNumeric: 'normal',
});
const Title = styled(Name)({ height: TOUCH_TARGET, fontSize: rem(18) });
const Head = styled.th({
    width: '9.5%',
    padding: `${space.xs}px 2px`,
    fontSize: rem(13),
    lineHeight: 1.15,
    whiteSpace: 'nowrap',
    color: color.muted,
    // Whole words head these columns. Where they do not fit side by side they stand upright, as in a printed box score.
    [CJK]: { fontSize: rem(12), '@container (max-width: 22rem)': { writingMode: 'vertical-rl' } },
});
const Note = styled.span({ fontSize: rem(13), fontWeight: 500, color: color.muted });
const Legend = styled.details({
    summary: { minHeight: TOUCH_TARGET, padding: space.md, fontSize: rem(15), color: color.primary, cursor: 'pointer' },
    dl: { paddingTop: 0 },
});
