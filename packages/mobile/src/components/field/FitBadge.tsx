import type { Candidate } from '@rosinbook/shared/lineup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../common';

const TONES = { primary: 'hit', secondary: 'primary', unavailable: 'warning' } as const;

export function FitBadge({ fit }: Pick<Candidate, 'fit'>): ReactElement | null {
    const { t } = useTranslation();
    return fit === 'other' ? null : (
        <View>
            <Badge tone={TONES[fit]} label={t(`lineup.fit.${fit}`)} />
        </View>
    );
}
