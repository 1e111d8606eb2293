import styled from '@emotion/styled';
import { FIELD_VIEWS, FORMATION_POINTS } from '@rosinbook/shared/field';
import { playerNames, positionIn, type Side } from '@rosinbook/shared/game';
import { brand, radius, space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { Ballpark } from '../field/Ballpark';
import { FieldMark } from '../field/FieldMark';

export function Defense({ game: { now, teams }, side }: { game: GameView; side: Side }): ReactElement {
    const { t } = useTranslation();
    const { players, field, formation } = now[side];
    const nameOf = playerNames(now, t);
    return (
        <Frame>
            <Ballpark view={FIELD_VIEWS.whole} label={t('spectator.defense')}>
                {players.map(({ id, number }) => {
                    const position = positionIn(field, id);
                    return (
                        position && (
                            <FieldMark
                                key={id}
                                view={FIELD_VIEWS.whole}
                                point={FORMATION_POINTS[formation][position]}
                                label={t('spectator.fielder', { position: t(`baseball.position.${position}`), name: nameOf(id) })}
                                name={nameOf(id)}
                                number={number}
                                colors={teams[side].colors}
                                tag={position}
                                textSize={3.5}
                            />
                        )
                    );
                })}
            </Ballpark>
            {side === 'us' && <Formation>{t(`spectator.formation.${formation}`)}</Formation>}
        </Frame>
    );
}

const Frame = styled.div({ position: 'relative' });
const Formation = styled.p({
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    maxWidth: '34%',
    padding: `${space.xs}px ${space.sm}px`,
    borderRadius: radius.sm,
    fontSize: 14,
    fontWeight: 600,
    color: brand.accent,
    background: brand.navy,
});
