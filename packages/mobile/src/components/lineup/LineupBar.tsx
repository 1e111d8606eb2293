import { clearField } from '@rosinbook/shared/lineup';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useActiveTeam } from '../../hooks/useActiveTeam';
import { useSnackbar } from '../../hooks/useMessages';
import { useAppDispatch } from '../../state/hooks';
import { lineupDeleted } from '../../state/lineups/lineupsSlice';
import { openLineup } from '../../state/lineups/thunks';
import { useOpenLineup } from '../../state/lineups/useOpenLineup';
import { AppBar, AppBarAction, OverflowMenu, type SheetAction } from '../common';
import { LineupExportSheet } from './card/LineupExportSheet';
import { LineupNameDialog, type Naming } from './LineupNameDialog';
import { LineupsSheet } from './LineupsSheet';
import { useLineupHistory } from './useLineupHistory';

/** Below this, a fourth button would leave the title a few letters. */
const WIDTH_FOR_REDO = 390;

export function LineupBar({ children }: PropsWithChildren): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showSnack = useSnackbar();
    const team = useActiveTeam();
    const { lineup, stored, edit } = useOpenLineup();
    const { undo, redo } = useLineupHistory(lineup);
    const [sheet, setSheet] = useState<'lineups' | 'export'>();
    const [naming, setNaming] = useState<Naming>();
    const redoOnBar = useWindowDimensions().width >= WIDTH_FOR_REDO;
    const { name } = lineup;

    const remove = (): void => {
        dispatch(lineupDeleted(lineup.id));
        showSnack({ message: t('common.deleted', { name }), onUndo: () => dispatch(openLineup(lineup)) });
    };

    const menu: (SheetAction | false)[] = [
        !redoOnBar && redo,
        { icon: 'pencil-outline', label: t('common.rename'), onPress: () => setNaming('rename') },
        { icon: 'content-copy', label: t('common.duplicate'), disabled: !stored, onPress: () => setNaming('duplicate') },
        {
            icon: 'broom',
            label: t('lineup.actions.clear'),
            disabled: Object.keys(lineup.slots).length === 0,
            onPress: () => edit(clearField),
        },
        { icon: 'trash-can-outline', label: t('common.delete'), destructive: true, disabled: !stored, onPress: remove },
    ];

    return (
        <AppBar
            title={name}
            subtitle={team.name}
            titleAction={{ label: t('lineup.saved.switch', { name }), onPress: () => setSheet('lineups') }}
            actions={
                <>
                    <AppBarAction {...undo} />
                    {redoOnBar && <AppBarAction {...redo} />}
                    <AppBarAction
                        icon="export-variant"
                        label={t('lineup.actions.export')}
                        disabled={lineup.battingOrder.length === 0}
                        onPress={() => setSheet('export')}
                    />
                    <OverflowMenu title={name} actions={menu} />
                </>
            }
        >
            {children}
            {sheet === 'lineups' && <LineupsSheet onClose={() => setSheet(undefined)} />}
            {sheet === 'export' && <LineupExportSheet lineup={lineup} onClose={() => setSheet(undefined)} />}
            {naming && <LineupNameDialog purpose={naming} onClose={() => setNaming(undefined)} />}
        </AppBar>
    );
}
