import { overallRating, type Player } from '@rosinbook/shared/roster';
import { contrastRatio, space } from '@rosinbook/shared/theme';
import type { Uniform } from '@rosinbook/shared/uniform';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { selectRoster } from '../../state/players/selectors';
import { usePalette } from '../../styles/theme';
import { Legend } from '../charts/Legend';
import { Radar } from '../charts/Radar';
import { Button, Card, PlayerToken, RadioRow, Sheet } from '../common';

/** WCAG's least for a graphic. */
const VISIBLE_CONTRAST = 3;

export function RatingsCard({ player, uniform }: { player: Player; uniform: Uniform }): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    const teammates = useAppSelector((state) => selectRoster(state, player.teamId)).filter(({ id }) => id !== player.id);
    const [teammateId, setTeammateId] = useState<string>();
    const [isChoosing, setChoosing] = useState(false);
    const teammate = teammates.find(({ id }) => id === teammateId);
    const wearsUniform = !teammate && contrastRatio(uniform.primary, palette.surface) >= VISIBLE_CONTRAST;

    const choose = (id?: string): void => {
        setTeammateId(id);
        setChoosing(false);
    };
    const compare = teammates.length > 0 && (
        <Button
            kind="text"
            compact
            icon="compare-horizontal"
            label={t('player.compare')}
            onPress={() => setChoosing(true)}
            style={styles.compare}
        />
    );

    return (
        <Card title={t('team.form.ratings')} aside={compare}>
            <Radar player={player} teammate={teammate} color={wearsUniform ? uniform.primary : palette.primary} />
            {teammate && <Legend marks="lines" names={[player.name, teammate.name]} />}
            {isChoosing && (
                <Sheet title={t('player.compareWith')} onClose={() => setChoosing(false)}>
                    <Card rows>
                        {teammate && <RadioRow title={t('player.nobody')} selected={false} onPress={choose} />}
                        {teammates.map((other) => (
                            <RadioRow
                                key={other.id}
                                leading={<PlayerToken label={other.number} photo={other.photo} uniform={uniform} size={36} />}
                                title={other.name}
                                detail={[...other.positions, t('team.form.overall', { overall: overallRating(other) })].join(' · ')}
                                selected={other === teammate}
                                onPress={() => choose(other.id)}
                            />
                        ))}
                    </Card>
                </Sheet>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ compare: { marginVertical: -space.md, marginRight: -space.sm } });
