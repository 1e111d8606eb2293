import { zodResolver } from '@hookform/resolvers/zod';
import { typedNumberSchema, wearerOf, type Player } from '@rosinbook/shared/roster';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useTeamSelector } from '../../hooks/useActiveTeam';
import { useAppDispatch } from '../../state/hooks';
import { playerSaved } from '../../state/players/playersSlice';
import { selectRoster } from '../../state/players/selectors';
import { AppText, Button, Dialog, FormTextField } from '../common';

/** Brings an archived player back, asking for a new number if a teammate has taken the old one. */
export function RestorePlayerButton({ player }: { player: Player }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const roster = useTeamSelector(selectRoster);
    const [isAsking, setAsking] = useState(false);
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(z.object({ number: typedNumberSchema(roster) })),
        defaultValues: { number: '' },
    });
    const wearer = wearerOf(player.number, roster);
    const restore = ({ number }: { number: number }): unknown => dispatch(playerSaved({ ...player, number, archived: false }));

    return (
        <>
            <Button
                kind="text"
                compact
                label={t('team.restore')}
                accessibilityLabel={t('team.restorePlayer', { name: player.name })}
                onPress={() => (wearer ? setAsking(true) : restore(player))}
            />
            {isAsking && wearer && (
                <Dialog
                    title={t('team.restorePlayer', { name: player.name })}
                    confirmLabel={t('team.restore')}
                    onConfirm={handleSubmit(restore)}
                    onClose={() => setAsking(false)}
                >
                    <AppText color="muted">{t('team.restoreClash', { name: wearer.name, number: wearer.number })}</AppText>
                    <FormTextField control={control} name="number" label={t('team.form.number')} inputMode="numeric" autoFocus />
                </Dialog>
            )}
        </>
    );
}
