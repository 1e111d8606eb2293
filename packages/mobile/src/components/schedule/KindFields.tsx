import { HOME_AWAY } from '@rosinbook/shared/game';
import { EVENT_KINDS } from '@rosinbook/shared/schedule';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FormTextField, Segmented } from '../common';
import type { EventControl } from './eventControl';

/** Once the event has a game, it stays a game, and home or away is the game's to change. */
export function KindFields({ control, hasGame }: { control: EventControl; hasGame: boolean }): ReactElement {
    const { t } = useTranslation();
    const { field: kind } = useController({ control, name: 'kind' });
    const { field: homeAway } = useController({ control, name: 'homeAway' });
    const kinds = EVENT_KINDS.map((value) => ({ value, label: t(`schedule.kinds.${value}`) }));
    const sides = HOME_AWAY.map((value) => ({ value, label: t(`baseball.side.${value}`) }));

    return (
        <>
            {!hasGame && <Segmented label={t('schedule.form.kind')} options={kinds} value={kind.value} onChange={kind.onChange} />}
            {kind.value === 'game' && (
                <Card>
                    <FormTextField
                        control={control}
                        name="opponent"
                        label={t('schedule.form.opponent')}
                        autoCapitalize="words"
                        autoCorrect={false}
                    />
                    {!hasGame && (
                        <Segmented
                            label={t('schedule.form.homeAway')}
                            options={sides}
                            value={homeAway.value}
                            onChange={homeAway.onChange}
                        />
                    )}
                </Card>
            )}
        </>
    );
}
