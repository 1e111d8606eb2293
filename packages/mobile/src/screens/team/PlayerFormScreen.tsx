import { createPlayer, type Player } from '@rosinbook/shared/roster';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView, TextInput } from 'react-native';
import { AppBar, Button, Card, Columns, Footer, FormTextField, Screen, ScrollBody } from '../../components/common';
import { HandFields } from '../../components/team/HandFields';
import { PhotoField } from '../../components/team/PhotoField';
import { formValuesOf, playerResolver, type PlayerFormValues } from '../../components/team/playerForm';
import { PositionFields } from '../../components/team/PositionFields';
import { RatingFields } from '../../components/team/RatingFields';
import { RemovePlayerRow } from '../../components/team/RemovePlayerRow';
import { goBack } from '../../hooks/goBack';
import { useActiveTeam } from '../../hooks/useActiveTeam';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { haptics } from '../../services/haptics';
import { newId } from '../../services/ids';
import { useAppDispatch, useAppSelector, useAppStore } from '../../state/hooks';
import { playerSaved } from '../../state/players/playersSlice';
import { selectRoster } from '../../state/players/selectors';
import { MissingScreen } from '../recovery/MissingScreen';

const blankForm = (teamId: string): PlayerFormValues => ({
    ...formValuesOf(createPlayer({ id: newId(), teamId, name: '', number: 0 })),
    number: '',
});

function PlayerForm({ teamId, player }: { teamId: string; player?: Player }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const roster = useAppSelector((state) => selectRoster(state, teamId));
    const body = useRef<ScrollView>(null);
    const nameInput = useRef<TextInput>(null);
    const numberInput = useRef<TextInput>(null);
    const [lastAdded, setLastAdded] = useState<string>();
    const [defaultValues] = useState(() => (player ? formValuesOf(player) : blankForm(teamId)));
    const teammates = player?.archived ? [] : roster.filter(({ id }) => id !== player?.id);
    const { control, handleSubmit, reset, formState } = useForm({ resolver: playerResolver(teammates), defaultValues });
    const leave = useDiscardGuard(formState.isDirty);

    const save = handleSubmit((saved) => {
        dispatch(playerSaved(saved));
        leave(goBack);
    });

    const startNext = (saved: Player): void => {
        dispatch(playerSaved(saved));
        haptics.succeed();
        setLastAdded(saved.name);
        reset(blankForm(teamId));
        // The same inputs stay mounted, which keeps the keyboard up.
        numberInput.current?.clear();
        nameInput.current?.clear();
        nameInput.current?.focus();
        body.current?.scrollTo({ y: 0 });
    };
    const saveAndAdd = (): Promise<unknown> => handleSubmit(startNext)();

    const leaveAndRemove = (remove: () => void): void =>
        leave(() => {
            router.dismissTo('/team');
            remove();
        });

    const identity = (
        <>
            <Card>
                <FormTextField
                    ref={nameInput}
                    control={control}
                    name="name"
                    label={t('team.form.name')}
                    autoFocus={!player}
                    autoCapitalize="words"
                    autoCorrect={false}
                    returnKeyType="next"
                    submitBehavior="submit"
                    blurOnSubmit={false}
                    onSubmitEditing={() => numberInput.current?.focus()}
                />
                <FormTextField
                    ref={numberInput}
                    control={control}
                    name="number"
                    label={t('team.form.number')}
                    placeholder="0–99"
                    inputMode="numeric"
                    submitBehavior="submit"
                    blurOnSubmit={false}
                    onSubmitEditing={() => (player ? save() : saveAndAdd())}
                />
            </Card>
            <PhotoField control={control} />
            <HandFields control={control} />
        </>
    );
    const abilities = (
        <>
            <PositionFields control={control} />
            <RatingFields control={control} />
            {player && !player.archived && <RemovePlayerRow player={player} leave={leaveAndRemove} />}
        </>
    );

    return (
        <Screen>
            <AppBar
                back
                title={t(player ? 'team.editPlayer' : 'team.addPlayer')}
                subtitle={lastAdded && t('team.form.added', { name: lastAdded, count: roster.length })}
            />
            <ScrollBody ref={body}>
                <Columns left={identity} right={abilities} />
            </ScrollBody>
            <Footer>
                {!player && <Button kind="tonal" compact label={t('team.form.saveAndAdd')} onPress={saveAndAdd} />}
                {lastAdded && !formState.isDirty ? (
                    <Button compact label={t('common.done')} onPress={goBack} />
                ) : (
                    <Button compact label={t('common.save')} onPress={save} />
                )}
            </Footer>
        </Screen>
    );
}

export function AddPlayerScreen(): ReactElement {
    return <PlayerForm teamId={useActiveTeam().id} />;
}

export function EditPlayerScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const store = useAppStore();
    // Read once: the form must not change under the coach while it slides away after a delete.
    const [player] = useState(() => store.getState().players.records[id]);
    return player ? <PlayerForm teamId={player.teamId} player={player} /> : <MissingScreen />;
}
