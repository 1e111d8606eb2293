import { positionOf, rankCandidates, type Candidate } from '@rosinbook/shared/lineup';
import type { Position } from '@rosinbook/shared/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, ChipRow, ListRow, Notice, PlayerToken, SectionLabel, Sheet } from '../common';
import { fielderNotes, holderOf, type Defense, type DefenseActions } from './defense';
import { Figure } from './Figure';
import { FitBadge } from './FitBadge';

function CandidateRow({
    candidate,
    defense,
    onPress,
}: {
    candidate: Candidate;
    defense: Defense;
    onPress: () => void;
}): ReactElement {
    const { t } = useTranslation();
    const { player, fit, skill, rating } = candidate;
    const place = positionOf(defense.slots, player.id);
    return (
        <ListRow
            leading={<PlayerToken label={player.number} photo={player.photo} uniform={defense.uniform} size={36} />}
            title={player.name}
            detail={[t(place ? `baseball.position.${place}` : 'baseball.bench'), defense.restNotes?.[player.id]]
                .filter(Boolean)
                .join(' · ')}
            trailing={
                <>
                    <FitBadge fit={fit} />
                    <Figure value={rating} label={t(skill === 'bat' ? 'baseball.battingTitle' : `baseball.ratingShort.${skill}`)} />
                </>
            }
            onPress={onPress}
        />
    );
}

interface Props {
    position: Position;
    defense: Defense;
    actions: DefenseActions;
    onClose: () => void;
}

/** All that a drag can do to a position, by taps: the way for a screen reader too. */
export function PositionSheet({ position, defense, actions, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const { onMove, onToggleLock, onToggleAbsent } = actions;
    const holder = holderOf(defense, position);
    const locked = defense.locked?.includes(position);
    const others = defense.players.filter((player) => player !== holder && !defense.absent?.includes(player.id));
    const candidates = rankCandidates(position, others, Object.keys(defense.restNotes ?? {}));
    const closing = (action: () => void) => (): void => {
        onClose();
        action();
    };

    return (
        <Sheet
            title={t(`baseball.position.${position}`)}
            subtitle={holder && [holder.name, ...fielderNotes(defense, holder, position, t)].join(' · ')}
            onClose={onClose}
        >
            {holder && (
                <ChipRow label={holder.name}>
                    {onToggleLock && (
                        <Chip
                            icon={locked ? 'lock-open-variant-outline' : 'lock-outline'}
                            label={t(locked ? 'lineup.sheet.unlock' : 'lineup.sheet.lock')}
                            onPress={closing(() => onToggleLock(position))}
                        />
                    )}
                    <Chip icon="bench-back" label={t('lineup.sheet.toBench')} onPress={closing(() => onMove(holder.id, 'bench'))} />
                    {onToggleAbsent && (
                        <Chip
                            icon="account-off-outline"
                            label={t('lineup.sheet.markAbsent')}
                            onPress={closing(() => onToggleAbsent(holder.id))}
                        />
                    )}
                </ChipRow>
            )}
            {candidates.length === 0 ? (
                <Notice message={t('lineup.sheet.nobody')} />
            ) : (
                <>
                    <SectionLabel>{t('lineup.sheet.candidates')}</SectionLabel>
                    <Card rows testID="candidates">
                        {candidates.map((candidate) => (
                            <CandidateRow
                                key={candidate.player.id}
                                candidate={candidate}
                                defense={defense}
                                onPress={closing(() => onMove(candidate.player.id, position))}
                            />
                        ))}
                    </Card>
                </>
            )}
        </Sheet>
    );
}
