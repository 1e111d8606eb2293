import {
    END_GAME,
    foldGame,
    lastPlayPanel,
    REDO,
    runnerOn,
    UNDO,
    type Feedback,
    type Game,
    type JournalEvent,
    type Refusal,
    type Runner,
} from '@rosinbook/shared/game';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsk } from '../../hooks/useMessages';
import { haptics } from '../../services/haptics';
import { continueGame, recordInGame, type BuildEvent } from '../../state/games/thunks';
import { useAppStore } from '../../state/hooks';
import { pressScoringKey, scoreInGame } from '../../state/live/thunks';
import type { PadKey } from './Keypad';
import type { SheetRequest } from './LiveSheet';
import { useResettingState } from './useResettingState';

/** They keep their identity for the whole game, so that a tap redraws no key. */
export interface ScorerActions {
    pressKey: (key: PadKey) => void;
    record: (source: JournalEvent | BuildEvent) => void;
    adjust: (event: JournalEvent) => void;
    undo: () => void;
    redo: () => void;
    endGame: () => void;
    /** Resumes or reopens. */
    playOn: () => void;
    tapRunner: (runner: Runner) => void;
    closeRunner: () => void;
    chooseRunner: (from: number) => void;
    openSheet: (request: SheetRequest) => void;
    closeSheet: () => void;
}

export interface Scorer {
    refusal?: Refusal;
    feedback?: Feedback;
    /** Whose menu the panel shows. */
    tappedRunner?: Runner;
    /** Whose bases a shared row shows: the base that he started the last play from. */
    chosenFrom?: number;
    sheet?: SheetRequest;
    actions: ScorerActions;
}

const PITCH_KEYS = new Set<PadKey>(['ball', 'strike', 'foul']);

/** What the scorer can do, and the little that the screen remembers besides the game. */
export function useScorer(game: Game): Scorer {
    const { t } = useTranslation();
    const store = useAppStore();
    const ask = useAsk();
    const { now, steps } = foldGame(game);
    const [refusal, setRefusal] = useResettingState<Refusal>(game.journal);
    const [tappedBase, setTappedBase] = useResettingState<number>(game.journal);
    const [chosenFrom, setChosenFrom] = useResettingState<number>(steps.at(-1)?.id);
    const [sheet, setSheet] = useState<SheetRequest>();
    // `seq` is the journal entry that the feedback describes. The next entry hides it.
    const [latestFeedback, setLatestFeedback] = useState<Feedback & { seq?: number }>();
    const gameId = game.id;

    const actions = useMemo((): ScorerActions => {
        const getStoredGame = (): Game | undefined => store.getState().games.records[gameId];
        const showFeedback = (feedback: Feedback): void => setLatestFeedback({ ...feedback, seq: getStoredGame()?.journal.length });
        const record: ScorerActions['record'] = (source) => {
            store.dispatch(scoreInGame(gameId, source));
            haptics.confirm();
        };
        const adjust: ScorerActions['adjust'] = (event) => {
            store.dispatch(recordInGame(gameId, event));
            haptics.select();
        };
        const openSheet: ScorerActions['openSheet'] = (request) => {
            if (request.kind !== 'more' && getStoredGame()?.state === 'final') setRefusal('gameOver');
            else setSheet(request);
        };
        const skipHalf = async (event: JournalEvent): Promise<void> => {
            const question = { title: t('live.skipHalf.title'), message: t('live.skipHalf.message') };
            if (await ask({ ...question, confirmLabel: t('live.skipHalf.confirm') })) record(event);
        };

        return {
            record,
            adjust,
            pressKey: (key) => {
                if (key === 'sub' || key === 'more') return openSheet(key === 'sub' ? { kind: 'menu' } : { kind: 'more' });
                const press = store.dispatch(pressScoringKey(gameId, key));
                if (press?.feedback) showFeedback(press.feedback);
                if (press?.refusal) {
                    setRefusal(press.refusal);
                    setTappedBase(undefined);
                    haptics.warn();
                } else if (press?.askFirst) void skipHalf(press.event);
                else if (PITCH_KEYS.has(key)) haptics.tap();
                else haptics.confirm();
            },
            undo: () => {
                const gameBeforeUndo = getStoredGame();
                adjust(UNDO);
                if (gameBeforeUndo && foldGame(gameBeforeUndo).undoRevertsCorrection) showFeedback({ kind: 'correctionUndone' });
            },
            redo: () => adjust(REDO),
            endGame: () => {
                store.dispatch(recordInGame(gameId, END_GAME));
                haptics.succeed();
                router.replace(`/game/${gameId}/ratings`);
            },
            playOn: () => store.dispatch(continueGame(gameId)),
            tapRunner: ({ base, playerId }) => {
                const latest = getStoredGame();
                if (!latest || latest.state === 'final') return setRefusal('gameOver');
                setTappedBase((open) => (open === base ? undefined : base));
                setChosenFrom(lastPlayPanel(latest)?.runners.find((runner) => runner.playerId === playerId)?.from);
                haptics.select();
            },
            closeRunner: () => setTappedBase(undefined),
            chooseRunner: setChosenFrom,
            openSheet,
            closeSheet: () => setSheet(undefined),
        };
    }, [ask, gameId, setChosenFrom, setRefusal, setTappedBase, store, t]);

    const feedback = latestFeedback?.seq === game.journal.length ? latestFeedback : undefined;
    return { refusal, feedback, tappedRunner: tappedBase ? runnerOn(now, tappedBase) : undefined, chosenFrom, sheet, actions };
}
