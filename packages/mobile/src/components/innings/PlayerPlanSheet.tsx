import { inningName, PLACES } from '@rosinbook/shared/game';
import {
    assignPlayer,
    editInnings,
    getAllInnings,
    getAssignment,
    getPlannedInning,
    getPlannedInningNumbers,
    setPlayerLock,
    type Assignment,
    type InningEdit,
    type Rotation,
} from '@rosinbook/shared/innings';
import type { PlannedInning } from '@rosinbook/shared/lineup';
import type { Player } from '@rosinbook/shared/roster';
import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, ChipRow, ListRow, SectionLabel, Sheet, SwitchRow } from '../common';
import { getAssignmentName, getAssignmentSymbol } from './PlanCell';

const MAX_INNINGS_IN_ONE_ROW = 6;

interface Props {
    player: Player;
    rotation: Rotation;
    inningNumber: number;
    /** Short names, by player id. */
    names: Record<string, string>;
    onSelectInning: (inningNumber: number) => void;
    onChange: (innings: PlannedInning[]) => void;
    onClose: () => void;
}

/** Edits one player's row of the plan by taps. It stays open, so that several innings can be set in turn. */
export function PlayerPlanSheet({
    player,
    rotation,
    inningNumber,
    names,
    onSelectInning,
    onChange,
    onClose,
}: Props): ReactElement | null {
    const { t } = useTranslation();
    const inning = getPlannedInning(rotation, inningNumber);
    if (!inning) return null;

    const allInnings = getAllInnings(rotation);
    const inningNumbers = getPlannedInningNumbers(rotation);
    const remainingInningNumbers = inningNumbers.filter((number) => number >= inningNumber);
    const currentAssignment = getAssignment(inning.slots, player.id);
    const hasLocks = inningNumbers.some((number) => number > 1 && getPlannedInning(rotation, number)?.locked.includes(player.id));

    const applyEdit = (numbers: readonly number[], edit: InningEdit): void => onChange(editInnings(rotation, numbers, edit));
    const lockToEnd = (): void =>
        applyEdit(remainingInningNumbers, (current) =>
            setPlayerLock(assignPlayer(current, player.id, currentAssignment), player.id, true)
        );
    const getHolderName = (assignment: Assignment): string | undefined =>
        assignment === 'bench' ? undefined : names[inning.slots[assignment] ?? ''];

    return (
        <Sheet title={player.name} onClose={onClose}>
            <SectionLabel>{t('innings.inning')}</SectionLabel>
            <View role="radiogroup" aria-label={t('innings.inning')} style={styles.innings}>
                {inningNumbers.map((number) => (
                    <Chip
                        key={number}
                        exclusive
                        label={`${inningName(number, t)}\n${getAssignmentSymbol(allInnings[number - 1]?.[player.id] ?? 'bench')}`}
                        accessibilityLabel={t('innings.inningNumber', { number })}
                        selected={number === inningNumber}
                        onPress={() => onSelectInning(number)}
                        style={[styles.inning, inningNumbers.length > MAX_INNINGS_IN_ONE_ROW && styles.wrappedInning]}
                    />
                ))}
            </View>
            <SectionLabel>{t('innings.sheet.position')}</SectionLabel>
            <ChipRow exclusive label={t('innings.sheet.position')}>
                {PLACES.map((assignment) => (
                    <Chip
                        key={assignment}
                        exclusive
                        label={
                            assignment === 'bench'
                                ? t('baseball.bench')
                                : `${assignment}\n${getHolderName(assignment) ?? t('lineup.sheet.vacant')}`
                        }
                        accessibilityLabel={[getAssignmentName(assignment, t), getHolderName(assignment)]
                            .filter(Boolean)
                            .join(', ')}
                        selected={assignment === currentAssignment}
                        onPress={() => applyEdit([inningNumber], (current) => assignPlayer(current, player.id, assignment))}
                        style={styles.assignment}
                    />
                ))}
            </ChipRow>
            <Card rows>
                {inningNumber > 1 && (
                    <SwitchRow
                        icon="lock-outline"
                        title={t('innings.sheet.lock')}
                        value={inning.locked.includes(player.id)}
                        onChange={(isLocked) => applyEdit([inningNumber], (current) => setPlayerLock(current, player.id, isLocked))}
                    />
                )}
                <ListRow
                    icon="arrow-collapse-right"
                    title={t('innings.sheet.lockToEnd')}
                    disabled={remainingInningNumbers.length === 1}
                    onPress={lockToEnd}
                />
                <ListRow
                    icon="lock-open-variant-outline"
                    title={t('innings.sheet.unlockAll')}
                    disabled={!hasLocks}
                    onPress={() => applyEdit(inningNumbers, (current) => setPlayerLock(current, player.id, false))}
                />
            </Card>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    innings: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
    inning: { flexGrow: 1, paddingHorizontal: 0 },
    wrappedInning: { flexBasis: '18%', maxWidth: '19%' },
    assignment: { flexBasis: '30%', flexGrow: 1, paddingHorizontal: space.xs },
});
