import { isBlank, saveBoard, type Tactic } from '@rosinbook/shared/tactics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { haptics } from '../../services/haptics';
import { useAppDispatch } from '../../state/hooks';
import { changeBoard } from '../../state/tactics/thunks';
import { Button, NameDialog } from '../common';

/** Asks for a name the first time only. */
export function SaveButton({ tactic }: { tactic: Tactic }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [naming, setNaming] = useState(false);
    const save = (name: string): void => {
        haptics.succeed();
        dispatch(changeBoard((board) => saveBoard(board, name)));
    };
    return (
        <>
            <Button
                compact
                label={t('common.save')}
                disabled={isBlank(tactic) || !tactic.unsavedStrokes}
                onPress={() => (tactic.name ? save(tactic.name) : setNaming(true))}
                style={styles.button}
            />
            {naming && <NameDialog title={t('tactics.saveTitle')} onSubmit={save} onClose={() => setNaming(false)} />}
        </>
    );
}

const styles = StyleSheet.create({ button: { minWidth: 84 } });
