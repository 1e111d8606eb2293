import type { Box } from '@rosinbook/shared/field';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Defense } from '../../field/defense';
import { DefensePicture } from '../../field/DefensePicture';
import type { CardCanvas } from '../../share';
import { placed } from './cardLayouts';
import { CardText } from './CardText';

export function CardField({ defense, box, px }: { defense: Defense; box: Box; px: CardCanvas['px'] }): ReactElement {
    const { t } = useTranslation();
    const size = { width: px(box.width), height: px(box.height) };

    return (
        <View style={[placed(box, px), { borderRadius: px(28), overflow: 'hidden' }]}>
            <DefensePicture defense={defense} size={size} minFontSize={px(15)} forExport />
            <View style={{ position: 'absolute', left: px(28), bottom: px(22) }}>
                <CardText size={px(20)} font="strong" color="chalk">
                    {t('lineup.formation.label')}
                </CardText>
                <CardText size={px(34)} font="figure">
                    {t(`lineup.formation.${defense.formation}`)}
                </CardText>
            </View>
        </View>
    );
}
