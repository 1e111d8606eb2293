import styled from '@emotion/styled';
import type { Situation } from '@rosinbook/shared/game';
import { brand } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { font } from '../../styles/theme';

// Ballparks letter their lamps B, S and O in all five languages.
const LAMPS = [
    { figure: 'balls', letter: 'B', length: 3, lit: brand.ballLamp },
    { figure: 'strikes', letter: 'S', length: 2, lit: brand.accent },
    { figure: 'outs', letter: 'O', length: 2, lit: brand.outLamp },
] as const;

export function CountLamps({ now }: { now: Situation }): ReactElement {
    const { t } = useTranslation();
    const { balls, strikes, outs } = now;
    return (
        <Frame role="img" aria-label={`${t('plays.count', { balls, strikes })} ${t('plays.outs', { count: outs })}`}>
            {LAMPS.map(({ figure, letter, length, lit }) => (
                <Row key={figure}>
                    <Letter>{letter}</Letter>
                    {Array.from({ length }, (_, index) => (
                        <Lamp key={index} style={{ background: index < now[figure] ? lit : brand.lampOff }} />
                    ))}
                </Row>
            ))}
        </Frame>
    );
}

const Frame = styled.div({ ...font.figure, flex: 'none', fontSize: '0.88em', lineHeight: 1.25 });
const Row = styled.div({ display: 'flex', alignItems: 'center', gap: '0.25em' });
const Letter = styled.span({ width: '0.7em' });
const Lamp = styled.span({ width: '0.9em', height: '0.9em', borderRadius: '50%', transition: 'background 0.2s' });
