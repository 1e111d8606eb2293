import { BATTING_SIDES, THROWING_ARMS } from '@rosinbook/shared/roster';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Labelled, Segmented } from '../common';
import type { PlayerFieldsProps } from './playerForm';

const HANDS = { bats: BATTING_SIDES, throws: THROWING_ARMS };

function HandField({ control, name }: PlayerFieldsProps & { name: keyof typeof HANDS }): ReactElement {
    const { t } = useTranslation();
    const { value, onChange } = useController({ control, name }).field;
    const label = t(`team.form.${name}`);
    return (
        <Labelled label={label}>
            <Segmented
                label={label}
                options={HANDS[name].map((hand) => ({ value: hand, label: t(`team.form.hand.${hand}`) }))}
                value={value}
                onChange={onChange}
            />
        </Labelled>
    );
}

export function HandFields({ control }: PlayerFieldsProps): ReactElement {
    return (
        <Card>
            <HandField control={control} name="bats" />
            <HandField control={control} name="throws" />
        </Card>
    );
}
