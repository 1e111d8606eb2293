import { FIELD_POSITIONS, POSITIONS, type Position } from '@rosinbook/shared/roster';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Chip, ChipRow, FIVE_COLUMN_CHIP_STYLE, Labelled } from '../common';
import type { PlayerFieldsProps } from './playerForm';

const toggled = (list: readonly Position[], position: Position): Position[] =>
    list.includes(position) ? list.filter((other) => other !== position) : [...list, position];

interface ChipsProps {
    label: string;
    hint?: string;
    positions: readonly Position[];
    selected: readonly Position[];
    unavailable: readonly Position[];
    exclusive?: boolean;
    onPress: (position: Position) => void;
}

function PositionChips({ label, hint, positions, selected, unavailable, exclusive, onPress }: ChipsProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Labelled label={label} hint={hint}>
            <ChipRow label={label} exclusive={exclusive}>
                {positions.map((position) => (
                    <Chip
                        key={position}
                        label={position}
                        accessibilityLabel={t(`baseball.position.${position}`)}
                        exclusive={exclusive}
                        selected={selected.includes(position)}
                        disabled={unavailable.includes(position) && !selected.includes(position)}
                        onPress={() => onPress(position)}
                        style={FIVE_COLUMN_CHIP_STYLE}
                    />
                ))}
            </ChipRow>
        </Labelled>
    );
}

export function PositionFields({ control }: PlayerFieldsProps): ReactElement {
    const { t } = useTranslation();
    const { value: positions, onChange: setPositions } = useController({ control, name: 'positions' }).field;
    const { value: barred, onChange: setBarred } = useController({ control, name: 'barredPositions' }).field;
    const [primary, secondary] = [positions.slice(0, 1), positions.slice(1)];

    // Clearing the primary position promotes the first secondary one.
    const choosePrimary = (position: Position): void =>
        setPositions(primary.includes(position) ? secondary : [position, ...secondary.filter((other) => other !== position)]);

    return (
        <Card>
            <PositionChips
                exclusive
                label={t('team.form.primary')}
                positions={POSITIONS}
                selected={primary}
                unavailable={barred}
                onPress={choosePrimary}
            />
            <PositionChips
                label={t('team.form.secondary')}
                positions={POSITIONS}
                selected={secondary}
                unavailable={primary.length === 0 ? POSITIONS : [...primary, ...barred]}
                onPress={(position) => setPositions(toggled(positions, position))}
            />
            <PositionChips
                label={t('team.form.barred')}
                hint={t('team.form.barredHint')}
                positions={FIELD_POSITIONS}
                selected={barred}
                unavailable={positions}
                onPress={(position) => setBarred(toggled(barred, position))}
            />
        </Card>
    );
}
