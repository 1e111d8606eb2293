import {
    bagName,
    catchUp,
    foldGame,
    halfName,
    spotById,
    standingOf,
    withBatterUp,
    withRunnerOn,
    type Game,
    type SpotId,
} from '@rosinbook/shared/game';
import { space } from '@rosinbook/shared/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Segmented, Sheet, StepperRow } from '../common';
import { PickerRow } from './PickerRow';
import { useNames } from './useNames';
import { useRecord } from './useRecord';

const COUNTS = [
    { figure: 'balls', values: [0, 1, 2, 3] },
    { figure: 'strikes', values: [0, 1, 2] },
    { figure: 'outs', values: [0, 1, 2, 3] },
] as const;
const MOST_MISSED_RUNS = 30;
const NOBODY = '';

/** Sets the count, outs, runners and batter directly, for a scorer who looked away. */
export function CatchUpSheet({ game, onClose }: { game: Game; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const { numbered } = useNames(game);
    const record = useRecord(game);
    const { now } = foldGame(game);
    const [standing, setStanding] = useState(() => standingOf(now));
    const [runs, setRuns] = useState(0);

    const team = now[now.batting];
    const holderOf = (spot: SpotId): string => numbered(spotById(team, spot)?.playerId ?? spot);
    const runnerOf = (spot: SpotId): string => {
        const onBase = now.runners.find((runner) => runner.spot === spot);
        return onBase ? numbered(onBase.playerId) : holderOf(spot);
    };
    const spots = team.order.filter(({ vacated }) => !vacated).map(({ id }) => id);
    const save = (): void => {
        for (let run = 0; run < runs; run += 1) record({ type: 'RUN', side: now.batting });
        record(catchUp(now, standing));
        onClose();
    };

    return (
        <Sheet title={t('corrections.catchUp.title')} subtitle={halfName(now, t)} onClose={onClose}>
            <Card rows>
                {COUNTS.map(({ figure, values }) => (
                    <View key={figure} style={styles.count}>
                        <AppText variant="bodyStrong" style={styles.label}>
                            {t(`corrections.catchUp.${figure}`)}
                        </AppText>
                        <View style={styles.values}>
                            <Segmented<number>
                                label={t(`corrections.catchUp.${figure}`)}
                                options={values.map((value) => ({ value, label: String(value) }))}
                                value={standing[figure]}
                                onChange={(value) => setStanding({ ...standing, [figure]: value })}
                            />
                        </View>
                    </View>
                ))}
                <StepperRow title={t('corrections.catchUp.runs')} value={runs} min={0} max={MOST_MISSED_RUNS} onChange={setRuns} />
            </Card>
            {standing.batter !== undefined && (
                <Card rows>
                    {[1, 2, 3].map((base) => {
                        const spot = standing.runners.find((runner) => runner.base === base)?.spot;
                        const nobody = { value: NOBODY, label: t('corrections.catchUp.nobody') };
                        return (
                            <PickerRow
                                key={base}
                                label={t(`corrections.catchUp.${bagName(base)}`)}
                                shown={spot ? runnerOf(spot) : nobody.label}
                                value={spot ?? NOBODY}
                                options={[nobody, ...spots.map((value) => ({ value, label: runnerOf(value) }))]}
                                onChange={(chosen) =>
                                    setStanding(withRunnerOn(now, standing, base, chosen === NOBODY ? undefined : chosen))
                                }
                            />
                        );
                    })}
                    <PickerRow
                        label={t('corrections.catchUp.batter')}
                        shown={holderOf(standing.batter)}
                        value={standing.batter}
                        options={spots.map((value) => ({ value, label: holderOf(value) }))}
                        onChange={(batter) => setStanding(withBatterUp(standing, batter))}
                    />
                </Card>
            )}
            <AppText variant="caption" color="muted">
                {t('corrections.catchUp.hint')}
            </AppText>
            <Button label={t('common.save')} onPress={save} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    count: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs },
    label: { flex: 1 },
    values: { width: 180 },
});
