import { getDefaultChoices, type BroadcastChoices } from '@rosinbook/shared/broadcast';
import type { Game } from '@rosinbook/shared/game';
import { RETENTION_DAYS, type YouTubeProblem } from '@rosinbook/shared/protocol';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { ChoicesCard } from '../../components/broadcast/ChoicesCard';
import { IntroCard } from '../../components/broadcast/IntroCard';
import { LinkCard } from '../../components/broadcast/LinkCard';
import { SharingFooter } from '../../components/broadcast/SharingFooter';
import { SharingNotices } from '../../components/broadcast/SharingNotices';
import { AppBar, AppBarAction, Columns, Loading, Notice, Screen, ScrollBody } from '../../components/common';
import { useAsk } from '../../hooks/useMessages';
import { broadcastChanged, broadcastDeleted } from '../../state/broadcasts/broadcastsSlice';
import { useGameTeam } from '../../state/games/useGameTeam';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { teamSaved } from '../../state/teams/teamsSlice';
import { GameRoute } from '../games/GameRoute';

function Broadcast({ game }: { game: Game }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const ask = useAsk();
    const { id, opponent, setup } = game;
    const team = useGameTeam(game);
    const title = t('broadcast.preview.title', { team: team.name, opponent });
    const record = useAppSelector(({ broadcasts }) => broadcasts.records[id]);
    // The choices are already on their way, so the form steps aside rather than take changes that would be lost.
    const isPublishing =
        useAppSelector(({ broadcasts }) => broadcasts.activity[id]?.publishing || broadcasts.account.busy) && !record;
    const [draft, setDraft] = useState<BroadcastChoices>(
        record ? { names: record.names, youtubeId: record.youtubeId } : getDefaultChoices(team)
    );
    const [linkProblem, setLinkProblem] = useState<YouTubeProblem>();
    const body = useRef<ScrollView>(null);
    const { width, height } = useWindowDimensions();
    // Two columns would leave most of a portrait tablet empty, and the introduction is too short to fill one.
    const isSingleColumn = height > width || !record;

    // The error appears under the field, where the keyboard or the footer would hide it.
    useEffect(() => {
        if (linkProblem) body.current?.scrollToEnd();
    }, [linkProblem]);

    function updateChoices(change: Partial<BroadcastChoices>): void {
        setDraft({ ...draft, ...change });
        dispatch(broadcastChanged({ id, ...change }));
        if (change.names) dispatch(teamSaved({ ...team, broadcastNameStyle: change.names }));
    }

    async function confirmDeletion(): Promise<void> {
        const question = { title: t('broadcast.delete.title'), message: t('broadcast.delete.body') };
        if (await ask({ ...question, confirmLabel: t('common.delete'), destructive: true })) dispatch(broadcastDeleted(id));
    }

    const invitation = (
        <>
            <SharingNotices gameId={id} />
            {record ? <LinkCard gameId={id} link={record.link} title={title} /> : <IntroCard />}
        </>
    );
    const choices = (
        <>
            <ChoicesCard
                choices={record ?? draft}
                example={setup.us.players[0]}
                linkProblem={linkProblem}
                onChange={updateChoices}
                onLinkProblem={setLinkProblem}
            />
            <Notice icon="shield-lock-outline" message={t('broadcast.privacy', { days: RETENTION_DAYS })} />
        </>
    );

    return (
        <Screen>
            <AppBar
                back
                title={t('broadcast.title')}
                subtitle={title}
                actions={
                    record && (
                        <AppBarAction icon="trash-can-outline" label={t('broadcast.delete.action')} onPress={confirmDeletion} />
                    )
                }
            />
            {isPublishing ? (
                <ScrollBody narrow>
                    <Notice message={t('broadcast.notes.publishing')} />
                    <Loading />
                </ScrollBody>
            ) : (
                <>
                    <ScrollBody ref={body} narrow={isSingleColumn}>
                        <Columns stacked={isSingleColumn} left={invitation} right={choices} />
                    </ScrollBody>
                    <SharingFooter game={game} choices={linkProblem ? undefined : draft} />
                </>
            )}
        </Screen>
    );
}

export function BroadcastScreen(): ReactElement {
    return <GameRoute>{(game) => <Broadcast game={game} />}</GameRoute>;
}
