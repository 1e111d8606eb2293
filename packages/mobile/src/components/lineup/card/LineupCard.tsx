import { battersInOrder, substitutes, type Lineup } from '@rosinbook/shared/lineup';
import { brand } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../common';
import type { Defense } from '../../field/defense';
import { fitText } from '../../field/fitText';
import type { CardCanvas } from '../../share';
import { CardField } from './CardField';
import { CARD_LAYOUTS, placed } from './cardLayouts';
import { CardOrder } from './CardOrder';
import { CardText } from './CardText';

interface Props extends CardCanvas {
    teamName: string;
    lineup: Lineup;
    defense: Defense;
}

export function LineupCard({ teamName, lineup, defense, format, px }: Props): ReactElement {
    const { t } = useTranslation();
    const { heading, field, bench, credit } = CARD_LAYOUTS[format.name];
    const { players, names, uniform } = defense;
    const teamNameSize = fitText(teamName, heading.width, 28, heading.height * 0.53);
    const lineupNameSize = fitText(lineup.name, heading.width, 22, Math.min(heading.height * 0.26, teamNameSize * 0.8));
    const benchNames = substitutes(lineup, players).map(({ id }) => names[id]);

    return (
        <View style={styles.card}>
            <View style={{ height: px(14), backgroundColor: uniform.primary }} />
            <View style={{ height: px(5), backgroundColor: uniform.secondary }} />
            <View style={[placed(heading, px), styles.middle]}>
                <CardText size={px(teamNameSize)} font="figure" color="chalk">
                    {teamName}
                </CardText>
                <CardText size={px(lineupNameSize)} color="accent">
                    {lineup.name}
                </CardText>
            </View>
            <CardField defense={defense} box={field} px={px} />
            <CardOrder batters={battersInOrder(lineup, players)} defense={defense} format={format} px={px} />
            {benchNames.length > 0 && (
                <View style={[placed(bench, px), styles.middle]}>
                    <CardText size={px(25)} color="onNavyMuted" numberOfLines={2}>
                        {t('lineup.bench.list', { names: benchNames.join(', ') })}
                    </CardText>
                </View>
            )}
            <View style={[placed(credit, px), styles.credit, { gap: px(8) }]}>
                <Logo size={px(36)} />
                <CardText size={px(28)} font="figure" color="chalk">
                    {t('common.appName').toUpperCase()}
                </CardText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, backgroundColor: brand.navy },
    middle: { justifyContent: 'center' },
    credit: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
