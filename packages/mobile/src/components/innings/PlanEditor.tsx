import {
    findAlternativePlan,
    findViolations,
    getPlannedInningNumbers,
    isSamePlan,
    type PlanContext,
    type Rotation,
} from '@rosinbook/shared/innings';
import type { PlannedInning } from '@rosinbook/shared/lineup';
import { space } from '@rosinbook/shared/theme';
import { useMemo, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSnackbar } from '../../hooks/useMessages';
import { useWideLayout } from '../../hooks/useWideLayout';
import { haptics } from '../../services/haptics';
import { Button, CONTENT_MAX_WIDTH, Footer, Notice, ScrollBody } from '../common';
import type { Defense } from '../field/defense';
import { DefenseEditor } from '../field/DefenseEditor';
import { InningChips } from './InningChips';
import { getInningEditorProps } from './inningEditorProps';
import { PlanGrid } from './PlanGrid';
import { PlanReview } from './PlanReview';
import { PlayerPlanSheet } from './PlayerPlanSheet';

/** On a narrower screen, icons would wrap the footer onto a second row. */
const MIN_WIDTH_FOR_FOOTER_ICONS = 360;

interface Props extends PropsWithChildren {
    rotation: Rotation;
    context: PlanContext;
    /** Supplies the names, uniform and formation. Its slots are replaced by those of the selected inning. */
    defense: Defense;
    /** The main action while the plan violates a rule. */
    fillAction: { label: string; onPress: () => void };
    onChange: (innings: PlannedInning[]) => void;
    onExport: () => void;
}

/** The body and footer of a plan screen. A tablet also shows the selected inning's diamond. `children` follow the grid. */
export function PlanEditor({ rotation, context, defense, fillAction, onChange, onExport, children }: Props): ReactElement {
    const { t } = useTranslation();
    const showSnack = useSnackbar();
    const isWide = useWideLayout();
    const hasFooterIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_FOOTER_ICONS;
    const alternativeCount = useRef(0);
    const [selectedInningNumber, setSelectedInningNumber] = useState<number>();
    const [selectedPlayerId, setSelectedPlayerId] = useState<string>();
    const violations = useMemo(() => findViolations(rotation, context), [rotation, context]);

    const inningNumbers = getPlannedInningNumbers(rotation);
    const hasPlannedInnings = inningNumbers.length > 0;
    const inningNumber = inningNumbers.find((number) => number === selectedInningNumber) ?? rotation.playedInnings.length + 1;
    const editorProps = getInningEditorProps(defense, rotation, inningNumber, onChange);
    const selectedPlayer = rotation.players.find(({ id }) => id === selectedPlayerId);

    const selectPlayer = (playerId: string, pressedInningNumber = inningNumber): void => {
        setSelectedPlayerId(playerId);
        setSelectedInningNumber(pressedInningNumber);
    };
    const showAlternativePlan = (): void => {
        alternativeCount.current += 1;
        const innings = findAlternativePlan(rotation, context, alternativeCount.current);
        if (isSamePlan(innings, rotation.plannedInnings)) return showSnack({ message: t('innings.noAlternative') });
        onChange(innings);
        haptics.confirm();
    };

    return (
        <>
            <View style={styles.panes}>
                {isWide && editorProps && (
                    <View style={[styles.pane, styles.diamond]}>
                        <InningChips inningNumbers={inningNumbers} value={inningNumber} onChange={setSelectedInningNumber} />
                        <DefenseEditor {...editorProps} />
                    </View>
                )}
                <View style={styles.pane}>
                    <ScrollBody narrow>
                        {hasPlannedInnings ? (
                            <PlanReview violations={violations} names={defense.names} />
                        ) : (
                            <Notice message={t('innings.allPlayed')} />
                        )}
                        <PlanGrid rotation={rotation} violations={violations} names={defense.names} onPress={selectPlayer} />
                        {children}
                    </ScrollBody>
                </View>
            </View>
            {hasPlannedInnings && (
                <Footer>
                    <Button
                        compact
                        kind="tonal"
                        icon={hasFooterIcons ? 'shuffle-variant' : undefined}
                        label={t('innings.tryAnother')}
                        onPress={showAlternativePlan}
                    />
                    {violations.length > 0 ? (
                        <Button compact icon={hasFooterIcons ? 'auto-fix' : undefined} {...fillAction} />
                    ) : (
                        <Button
                            compact
                            icon={hasFooterIcons ? 'printer-outline' : undefined}
                            label={t('innings.card.title')}
                            onPress={onExport}
                        />
                    )}
                </Footer>
            )}
            {selectedPlayer && (
                <PlayerPlanSheet
                    player={selectedPlayer}
                    rotation={rotation}
                    inningNumber={inningNumber}
                    names={defense.names}
                    onSelectInning={setSelectedInningNumber}
                    onChange={onChange}
                    onClose={() => setSelectedPlayerId(undefined)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
    pane: { flex: 1 },
    // The two panes share one gutter.
    diamond: { marginRight: -space.md },
});
