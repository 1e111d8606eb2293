import { zodResolver } from '@hookform/resolvers/zod';
import { foldGame, newOpponent, playerOf, setOrder, type Game } from '@rosinbook/shared/game';
import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import {
    AppBar,
    AppText,
    Button,
    Card,
    Footer,
    FormTextField,
    IconButton,
    Screen,
    ScrollBody,
    StepperRow,
} from '../../components/common';
import { opponentIdentitySchema, typedIdentity } from '../../components/people/identity';
import { goBack } from '../../hooks/goBack';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { recordInGame } from '../../state/games/thunks';
import { useAppDispatch } from '../../state/hooks';
import { GameRoute } from '../games/GameRoute';

const MOST_BATTERS = 50;

const orderSchema = z.object({ batters: z.array(opponentIdentitySchema.extend({ playerId: z.string() })) });

function OpponentOrder({ game }: { game: Game }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { now } = foldGame(game);
    const { control, handleSubmit, formState, setFocus } = useForm({
        resolver: zodResolver(orderSchema),
        defaultValues: { batters: now.them.order.map(({ playerId }) => ({ playerId, ...typedIdentity(playerOf(now, playerId)) })) },
    });
    const { fields, append, remove } = useFieldArray({ control, name: 'batters' });
    const { isDirty } = formState;
    const leave = useDiscardGuard(isDirty);

    const resize = (length: number): void => {
        const { id } = newOpponent(
            now,
            fields.map(({ playerId }) => ({ id: playerId }))
        );
        if (length > fields.length) append({ playerId: id, ...typedIdentity() }, { shouldFocus: false });
        else remove(length);
    };
    const save = handleSubmit(({ batters }) => {
        const order = batters.map(({ playerId, ...identity }) => ({ id: playerId, ...identity }));
        if (isDirty) dispatch(recordInGame(game.id, (at) => setOrder(at, 'them', order)));
        leave(goBack);
    });

    return (
        <Screen>
            <AppBar back title={t('people.opponent.title')} subtitle={game.opponent} />
            <ScrollBody narrow>
                <Card rows>
                    <StepperRow
                        title={t('people.opponent.batters')}
                        detail={t('people.opponent.optional')}
                        value={fields.length}
                        min={1}
                        max={MOST_BATTERS}
                        onChange={resize}
                    />
                </Card>
                <Card rows>
                    {fields.map(({ id }, index) => (
                        <View key={id} role="group" aria-label={t('plays.names.batter', { slot: index + 1 })} style={styles.batter}>
                            <AppText variant="figure" color="primary" align="center" style={styles.slot}>
                                {index + 1}
                            </AppText>
                            <FormTextField
                                control={control}
                                name={`batters.${index}.number`}
                                label={t('team.form.number')}
                                inputMode="numeric"
                                returnKeyType="next"
                                submitBehavior="submit"
                                onSubmitEditing={() => setFocus(`batters.${index + 1}.number`)}
                                style={styles.number}
                            />
                            <FormTextField
                                control={control}
                                name={`batters.${index}.name`}
                                label={t('team.form.name')}
                                autoCapitalize="words"
                                autoCorrect={false}
                                returnKeyType="next"
                                submitBehavior="submit"
                                onSubmitEditing={() => setFocus(`batters.${index + 1}.name`)}
                                style={styles.name}
                            />
                            <View style={styles.remove}>
                                <IconButton
                                    icon="close"
                                    label={t('people.opponent.remove', { slot: index + 1 })}
                                    disabled={fields.length === 1}
                                    onPress={() => remove(index)}
                                />
                            </View>
                        </View>
                    ))}
                </Card>
            </ScrollBody>
            <Footer>
                <Button label={t('common.save')} onPress={save} />
            </Footer>
        </Screen>
    );
}

export function OpponentOrderScreen(): ReactElement {
    return <GameRoute>{(game) => <OpponentOrder game={game} />}</GameRoute>;
}

const styles = StyleSheet.create({
    batter: { flexDirection: 'row', gap: space.sm, paddingVertical: space.sm, paddingLeft: space.sm },
    slot: { minWidth: 22, marginTop: 36 },
    number: { width: 72 },
    name: { flex: 1 },
    remove: { marginTop: 26, marginLeft: -space.sm },
});
