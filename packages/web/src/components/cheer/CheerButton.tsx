import { keyframes } from '@emotion/react';
import styled from '@emotion/styled';
import { mdiArmFlex, mdiBullhorn, mdiFire, mdiHandClap, mdiHeart, mdiStar } from '@mdi/js';
import type { Cheer } from '@rosinbook/shared/protocol';
import { space, toneColors, type Tone } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { centered, color, font } from '../../styles/theme';
import { Card, Icon } from '../common';

const LOOKS: Record<Cheer, { icon: string; tone: Tone }> = {
    clap: { icon: mdiHandClap, tone: 'hit' },
    fire: { icon: mdiFire, tone: 'warning' },
    heart: { icon: mdiHeart, tone: 'out' },
    star: { icon: mdiStar, tone: 'warning' },
    strong: { icon: mdiArmFlex, tone: 'primary' },
    horn: { icon: mdiBullhorn, tone: 'hit' },
};

interface Props {
    cheer: Cheer;
    count: number;
    sent: boolean;
    resting: boolean;
    onClick: () => void;
}

export function CheerButton({ cheer, count, sent, resting, onClick }: Props): ReactElement {
    const { t, i18n } = useTranslation();
    const { icon, tone } = LOOKS[cheer];
    const { text, fill } = toneColors(color, tone);
    return (
        <Tile aria-disabled={resting} onClick={onClick} style={{ borderColor: sent ? text : undefined }}>
            <Disc style={{ color: sent ? fill : text, background: sent ? text : fill, opacity: resting && !sent ? 0.4 : 1 }}>
                <Icon path={icon} size="2.1em" />
                {sent && (
                    <Rising style={{ color: text }}>
                        <Icon path={icon} size="2.1em" />
                    </Rising>
                )}
            </Disc>
            <Label>{t(`spectator.cheer.kinds.${cheer}`)}</Label>
            <Count key={count}>{count.toLocaleString(i18n.language)}</Count>
        </Tile>
    );
}

const rise = keyframes({ '0%, 40%': { opacity: 1 }, to: { transform: 'translateY(-5em) scale(1.5) rotate(-12deg)' } });
const pop = keyframes({ '40%': { transform: 'scale(1.25)' } });

const Tile = styled(Card.withComponent('button'))({
    ...centered,
    flexDirection: 'column',
    padding: `0.9em ${space.xs}px 0.6em`,
    userSelect: 'none',
    '&[aria-disabled=true]': { cursor: 'default' },
});
const Disc = styled.span({
    ...centered,
    position: 'relative',
    width: '3.75em',
    maxWidth: '100%',
    aspectRatio: '1',
    borderRadius: '50%',
    transition: 'opacity 0.2s, background 0.2s',
});
const Rising = styled.span({
    ...centered,
    position: 'absolute',
    inset: 0,
    opacity: 0,
    pointerEvents: 'none',
    animation: `${rise} 1s ease-out`,
});
const Label = styled.span({ flex: 1, maxWidth: '100%', marginTop: space.sm, fontSize: '0.94em', fontWeight: 600 });
const Count = styled.span({ ...font.figure, fontSize: '1.6em', animation: `${pop} 0.3s` });
