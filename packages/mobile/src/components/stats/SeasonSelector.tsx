import type { Season } from '@rosinbook/shared/stats';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RadioRow, Sheet } from '../common';
import { BarButton } from './BarButton';

/** The season chosen while it has games, or else the latest that has. */
export function useSeason(seasons: readonly number[], initial?: Season): [Season, (season: Season) => void] {
    const [chosen, choose] = useState(initial);
    return [chosen === 'all' ? chosen : (seasons.find((year) => year === chosen) ?? seasons[0] ?? 'all'), choose];
}

interface Props {
    seasons: readonly number[];
    value: Season;
    onChange: (season: Season) => void;
}

/** For the app bar. */
export function SeasonSelector({ seasons, value, onChange }: Props): ReactElement {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    const nameOf = (season: Season): string => (season === 'all' ? t('stats.allTime') : String(season));
    const choose = (season: Season): void => {
        setOpen(false);
        onChange(season);
    };

    return (
        <>
            <BarButton
                opensMenu
                label={nameOf(value)}
                accessibilityLabel={`${t('stats.season')}: ${nameOf(value)}`}
                onPress={() => setOpen(true)}
            />
            {isOpen && (
                <Sheet title={t('stats.season')} onClose={() => setOpen(false)}>
                    <Card rows>
                        {[...seasons, 'all' as const].map((season) => (
                            <RadioRow
                                key={season}
                                title={nameOf(season)}
                                selected={season === value}
                                onPress={() => choose(season)}
                            />
                        ))}
                    </Card>
                </Sheet>
            )}
        </>
    );
}
