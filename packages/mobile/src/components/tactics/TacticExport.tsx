import type { Tactic } from '@rosinbook/shared/tactics';
import { brand } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { useActiveTeam } from '../../hooks/useActiveTeam';
import { fonts } from '../../styles/fonts';
import { Logo } from '../common';
import { ExportSheet, IMAGE_FORMATS, type CardCanvas } from '../share';
import { boardSizeWithin } from './boardSize';
import { TacticPicture } from './TacticPicture';

const MARGIN = 40;
/** A longer name is set smaller, so that the header holds it in any script. */
const SHORT_NAME = 28;

export function TacticExport({ tactic, onClose }: { tactic: Tactic; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const team = useActiveTeam();
    const title = tactic.name ?? t('tactics.title');

    const renderCard = ({ format, px }: CardCanvas): ReactElement => {
        const sized = (size: number): TextStyle => ({ fontSize: px(size), lineHeight: px(size * 1.2) });
        return (
            <View style={[styles.card, { padding: px(MARGIN), paddingTop: 0 }]}>
                <View style={[styles.header, { gap: px(24) }]}>
                    <View style={styles.titles}>
                        <Text allowFontScaling={false} numberOfLines={1} style={[styles.team, sized(34)]}>
                            {team.name}
                        </Text>
                        <Text allowFontScaling={false} style={[styles.title, sized(title.length > SHORT_NAME ? 42 : 62)]}>
                            {title}
                        </Text>
                    </View>
                    <Logo size={px(96)} />
                </View>
                <TacticPicture
                    tactic={tactic}
                    cornerRadius={px(28)}
                    {...boardSizeWithin({ width: px(format.width - 2 * MARGIN), height: Infinity })}
                />
            </View>
        );
    };

    return (
        <ExportSheet
            title={t('tactics.share')}
            imageName={title}
            formats={[IMAGE_FORMATS.standard]}
            renderCard={renderCard}
            onClose={onClose}
        />
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, backgroundColor: brand.navy },
    header: { flex: 1, flexDirection: 'row', alignItems: 'center' },
    titles: { flex: 1 },
    team: { fontFamily: fonts.strong, color: brand.accent },
    title: { fontFamily: fonts.strong, color: brand.onNavy },
});
