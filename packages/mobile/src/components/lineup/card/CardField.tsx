import { FIELDER_MARK, FORMATION_POINTS, frameField, toPixels, type Box } from '@rosinbook/shared/field';
import { POSITIONS } from '@rosinbook/shared/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlayerToken } from '../../common';
import { holderOf, type Defense } from '../../field/defense';
import { Field } from '../../field/Field';
import { FielderMark, markBox } from '../../field/FielderMark';
import { ShiftTrails } from '../../field/ShiftTrails';
import type { CardCanvas } from '../../share';
import { placed } from './cardLayouts';
import { CardText } from './CardText';

export function CardField({ defense, box, px }: { defense: Defense; box: Box; px: CardCanvas['px'] }): ReactElement {
    const { t } = useTranslation();
    const { formation, uniform, names } = defense;
    const size = { width: px(box.width), height: px(box.height) };
    const frame = frameField('whole', size.width, size.height);

    return (
        <View style={[placed(box, px), { borderRadius: px(28), overflow: 'hidden' }]}>
            <Field view="whole" {...size} />
            <ShiftTrails formation={formation} frame={frame} {...size} />
            {POSITIONS.map((position) => {
                const player = holderOf(defense, position);
                return (
                    player && (
                        <View key={position} style={markBox(frame.scale, toPixels(frame, FORMATION_POINTS[formation][position]))}>
                            <FielderMark position={position} name={names[player.id]} scale={frame.scale} smallestText={px(15)}>
                                <PlayerToken
                                    label={player.number}
                                    photo={player.photo}
                                    uniform={uniform}
                                    size={FIELDER_MARK.diameter * frame.scale}
                                    onField
                                    forExport
                                />
                            </FielderMark>
                        </View>
                    )
                );
            })}
            <View style={{ position: 'absolute', left: px(28), bottom: px(22) }}>
                <CardText size={px(20)} font="strong" color="chalk">
                    {t('lineup.formation.label')}
                </CardText>
                <CardText size={px(34)} font="figure">
                    {t(`lineup.formation.${formation}`)}
                </CardText>
            </View>
        </View>
    );
}
