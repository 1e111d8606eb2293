import { HOME_AWAY, SIDES } from '@rosinbook/shared/game';
import { space } from '@rosinbook/shared/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, FormTextField, Labelled, Segmented } from '../../common';
import { DateTimeField } from '../../dates/DateFields';
import type { GameFormControl } from './gameForm';
import { OpponentField } from './OpponentField';

interface Props extends PropsWithChildren {
    control: GameFormControl;
    knownOpponents?: readonly string[];
    dateHint?: string;
    /** After the first pitch, home and away can no longer swap. */
    sidesSettled?: boolean;
}

/** Who, when and where, for a new game or an edited one. */
export function GameFields({ control, knownOpponents = [], dateHint, sidesSettled, children }: Props): ReactElement {
    const { t } = useTranslation();
    const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
    const { value: homeAway, onChange: setHomeAway } = useController({ control, name: 'homeAway' }).field;
    const sides = HOME_AWAY.map((value) => ({ value, label: t(`baseball.side.${value}`) }));

    return (
        <Card>
            <OpponentField control={control} known={knownOpponents} />
            <DateTimeField label={t('games.setup.date')} hint={dateHint} value={date} onChange={setDate} />
            {sidesSettled ? (
                <Labelled label={t('games.setup.side')} hint={t('games.edit.sidesSettled')}>
                    <AppText variant="heading">{t(`baseball.side.${homeAway}`)}</AppText>
                </Labelled>
            ) : (
                <Labelled label={t('games.setup.side')} hint={t(`games.setup.bats.${homeAway}`)}>
                    <Segmented label={t('games.setup.side')} options={sides} value={homeAway} onChange={setHomeAway} />
                </Labelled>
            )}
            {children}
        </Card>
    );
}

export function FinalScoreFields({ control }: { control: GameFormControl }): ReactElement {
    const { t } = useTranslation();
    return (
        <View style={styles.score}>
            {SIDES.map((side) => (
                <FormTextField
                    key={side}
                    control={control}
                    name={`finalScore.${side}`}
                    label={t(`games.setup.runs.${side}`)}
                    inputMode="numeric"
                    selectTextOnFocus
                    style={styles.runs}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ score: { flexDirection: 'row', gap: space.md }, runs: { flex: 1 } });
