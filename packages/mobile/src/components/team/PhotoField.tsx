import { initialsOf } from '@rosinbook/shared/roster';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useActiveTeam } from '../../hooks/useActiveTeam';
import { useServices } from '../../hooks/useServices';
import { newId } from '../../services/ids';
import { Card, Icon, IconButton, ListRow, Notice, PlayerToken } from '../common';
import type { PlayerFieldsProps } from './playerForm';

export function PhotoField({ control }: PlayerFieldsProps): ReactElement {
    const { t } = useTranslation();
    const { photos } = useServices();
    const { uniform } = useActiveTeam();
    const name = useWatch({ control, name: 'name' });
    const { value: photo, onChange } = useController({ control, name: 'photo' }).field;
    const [problem, setProblem] = useState<'denied' | 'failed'>();

    const pick = async (): Promise<void> => {
        const result = await photos.pick();
        setProblem(result.status === 'denied' ? 'denied' : undefined);
        if (result.status !== 'picked') return;
        const fileName = `${newId()}.jpg`;
        await photos.write(fileName, result.base64);
        onChange(fileName);
    };

    return (
        <>
            <Card rows>
                <ListRow
                    leading={<PlayerToken label={initialsOf(name)} photo={photo} uniform={uniform} size={48} />}
                    title={t(photo ? 'team.photo.change' : 'team.photo.add')}
                    trailing={!photo && <Icon name="image-plus-outline" color="primary" />}
                    action={
                        Boolean(photo) && (
                            <IconButton icon="trash-can-outline" label={t('team.photo.remove')} onPress={() => onChange('')} />
                        )
                    }
                    onPress={() => pick().catch(() => setProblem('failed'))}
                />
            </Card>
            {problem === 'denied' && (
                <Notice
                    tone="warning"
                    message={t('team.photo.denied')}
                    action={{ label: t('team.photo.openSettings'), onPress: () => Linking.openSettings() }}
                />
            )}
            {problem === 'failed' && <Notice tone="out" message={t('team.photo.failed')} />}
        </>
    );
}
