import type { Tactic } from '@rosinbook/shared/tactics';
import { radius } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../state/hooks';
import type { AppThunk } from '../../state/store';
import { putOnBoard, startNewTactic } from '../../state/tactics/thunks';
import { Button, Card, Icon, ListRow } from '../common';
import { boardSizeWithin } from './boardSize';
import { TacticMenu } from './TacticMenu';
import { TacticPicture } from './TacticPicture';
import { usePlaybook } from './usePlaybook';

const THUMBNAIL = boardSizeWithin({ width: 72, height: Infinity });

const thumbnailOf = (tactic: Tactic): ReactElement => <TacticPicture tactic={tactic} cornerRadius={radius.sm} {...THUMBNAIL} />;

/** The team's plays and the starting points, for a sheet or a tablet's side column. */
export function Playbook({ onOpened }: { onOpened?: () => void }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { plays, openId, starters } = usePlaybook();
    const open = (opening: AppThunk): void => {
        dispatch(opening);
        onOpened?.();
    };

    return (
        <>
            <Button kind="tonal" icon="plus" label={t('tactics.newPlay')} onPress={() => open(startNewTactic())} />
            {plays.length > 0 && (
                <Card rows title={t('tactics.yourPlays')}>
                    {plays.map((tactic) => {
                        const name = tactic.name ?? t('tactics.untitled');
                        return (
                            <ListRow
                                key={tactic.id}
                                title={name}
                                detail={tactic.unsavedStrokes && t('tactics.unsaved')}
                                leading={thumbnailOf(tactic)}
                                trailing={tactic.id === openId && <Icon name="check" color="primary" />}
                                action={<TacticMenu tactic={tactic} color="muted" label={t('common.optionsFor', { name })} />}
                                onPress={() => open(putOnBoard(tactic))}
                            />
                        );
                    })}
                </Card>
            )}
            {starters.length > 0 && (
                <Card rows title={t('tactics.examples')}>
                    {starters.map(({ starter, tactic }) => (
                        <ListRow
                            key={starter}
                            title={t(`tactics.starters.${starter}.name`)}
                            detail={t(`tactics.starters.${starter}.detail`)}
                            leading={thumbnailOf(tactic)}
                            onPress={() => open(putOnBoard(tactic))}
                        />
                    ))}
                </Card>
            )}
        </>
    );
}
