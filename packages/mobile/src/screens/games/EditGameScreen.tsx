import { canSwapHomeAway, editGame, foldGame, type Game } from '@rosinbook/shared/game';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, AppBarAction, Button, Columns, Footer, Screen, ScrollBody, SectionLabel } from '../../components/common';
import { gameTitle } from '../../components/games/gameWords';
import { FinalScoreFields, GameFields } from '../../components/games/setup/GameFields';
import { useGameForm } from '../../components/games/setup/gameForm';
import { useDeleteGame } from '../../components/games/useDeleteGame';
import { GameRulesFields } from '../../components/rules/GameRulesFields';
import { goBack } from '../../hooks/goBack';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { changeGame } from '../../state/games/thunks';
import { useAppDispatch } from '../../state/hooks';
import { GameRoute } from './GameRoute';

function EditGame({ game }: { game: Game }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const deleteGame = useDeleteGame(game);
    const scoreOnly = game.finalScore !== undefined;
    const { control, handleSubmit, formState } = useGameForm(game, scoreOnly);
    const rulesInForce = foldGame(game).now.rules;
    const [rules, setRules] = useState(rulesInForce);
    const leave = useDiscardGuard(formState.isDirty || rules !== rulesInForce);

    const save = handleSubmit((facts) => {
        dispatch(changeGame(game.id, (stored) => editGame(stored, { ...facts, rules })));
        leave(goBack);
    });

    const fields = (
        <GameFields control={control} sidesSettled={!canSwapHomeAway(game)}>
            {scoreOnly && <FinalScoreFields control={control} />}
        </GameFields>
    );
    const ownRules = (
        <>
            <SectionLabel>{t('games.edit.rules')}</SectionLabel>
            <GameRulesFields rules={rules} onChange={setRules} />
        </>
    );

    return (
        <Screen>
            <AppBar
                back
                title={t('games.edit.title')}
                subtitle={gameTitle(game, t)}
                actions={<AppBarAction icon="trash-can-outline" label={t('games.delete')} onPress={() => leave(deleteGame)} />}
            />
            <ScrollBody narrow={scoreOnly}>{scoreOnly ? fields : <Columns left={fields} right={ownRules} />}</ScrollBody>
            <Footer>
                <Button label={t('common.save')} onPress={save} />
            </Footer>
        </Screen>
    );
}

export function EditGameScreen(): ReactElement {
    return <GameRoute>{(game) => <EditGame game={game} />}</GameRoute>;
}
