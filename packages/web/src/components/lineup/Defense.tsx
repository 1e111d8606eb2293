import styled from '@emotion/styled';
import { FIELD_VIEWS, FIELDER_MARK, FORMATION_POINTS } from '@rosinbook/shared/field';
import { dueUp, playerNames, type Side } from '@rosinbook/shared/game';
import { positionOf } from '@rosinbook/shared/lineup';
import { brand, radius, space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { oneLine, rem } from '../../styles/theme';
import { Ballpark } from '../field/Ballpark';
import { FieldMark } from '../field/FieldMark';

const MARK = { disc: FIELDER_MARK.diameter, text: 3.5, label: FIELDER_MARK.labelWidth };

export function Defense({ game: { now, teams, inPlay }, side }: { game: GameView; side: Side }): ReactElement {
    const { t } = useTranslation();
    const { players, field, formation } = now[side];
    const nameOf = playerNames(now, t);
    const [up] = inPlay ? dueUp(now[side]) : [];
    return (
        <Frame>
            <Caption>
                {up && <Up>{t(now.batting === side ? 'spectator.upNow' : 'spectator.upNext', { name: nameOf(up.playerId) })}</Up>}
                {side === 'us' && <Formation>{t(`spectator.formation.${formation}`)}</Formation>}
            </Caption>
            <Ballpark view={FIELD_VIEWS.whole} headroom={340} label={t('spectator.defense')}>
                {players.map((player) => {
                    const { id } = player;
                    const position = positionOf(field, id);
                    return (
                        position && (
                            <FieldMark
                                key={id}
                                view={FIELD_VIEWS.whole}
                                point={FORMATION_POINTS[formation][position]}
                                label={t('spectator.fielder', { position: t(`baseball.position.${position}`), name: nameOf(id) })}
                                name={nameOf(id)}
                                player={player}
                                colors={teams[side].colors}
                                tag={position}
                                size={MARK}
                            />
                        )
                    );
                })}
            </Ballpark>
        </Frame>
    );
}

const Frame = styled.div({ borderRadius: radius.md, background: brand.surround });
const Caption = styled.div({
    display: 'flex',
    justifyContent: 'space-between',
    gap: space.md,
    padding: `${space.sm}px ${space.md}px 0`,
    fontSize: rem(15),
    fontWeight: 600,
    color: brand.chalk,
    '&:empty': { display: 'none' },
});
const Up = styled.p({ ...oneLine, color: brand.accent });
const Formation = styled.p({ flex: 'none' });
