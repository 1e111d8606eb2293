import { radius, space } from '@rosinbook/shared/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { AppText, NARROW_MAX_WIDTH, Touchable } from '../common';
import { CardFrame } from './CardFrame';
import type { CardCanvas, ImageFormat } from './imageFormats';

const OPTION_PADDING = 5;
const OPTION_BORDER = 2;

interface Props {
    formats: readonly ImageFormat[];
    chosen: ImageFormat;
    onChoose: (format: ImageFormat) => void;
    renderCard: (canvas: CardCanvas) => ReactNode;
}

export function FormatPreviews({ formats, chosen, onChoose, renderCard }: Props): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const window = useWindowDimensions();
    const room = Math.min(window.width, NARROW_MAX_WIDTH) - 2 * space.md;

    if (formats.length === 1) {
        const widthAtHalfHeight = ((window.height / 2) * chosen.width) / chosen.height;
        return (
            <View style={styles.preview}>
                <CardFrame format={chosen} width={Math.min(room - 2, widthAtHalfHeight)} renderCard={renderCard} />
            </View>
        );
    }

    const width = (room - space.sm * (formats.length - 1)) / formats.length - 2 * (OPTION_PADDING + OPTION_BORDER + 1);
    return (
        <View role="radiogroup" aria-label={t('share.format')} style={styles.row}>
            {formats.map((format) => {
                const selected = format.name === chosen.name;
                const label = t(`share.${format.name}`);
                return (
                    <Touchable
                        key={format.name}
                        role="radio"
                        aria-checked={selected}
                        aria-label={label}
                        onPress={() => onChoose(format)}
                        style={[styles.option, selected && styles.selected]}
                    >
                        <View style={styles.stage}>
                            <View style={styles.preview}>
                                <CardFrame format={format} width={width} renderCard={renderCard} />
                            </View>
                        </View>
                        <AppText variant="label" color={selected ? 'primary' : 'text'}>
                            {label}
                        </AppText>
                        <AppText variant="caption" color="muted">{`${format.width}×${format.height}`}</AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles((palette) => ({
    row: { flexDirection: 'row', gap: space.sm },
    option: {
        flex: 1,
        alignItems: 'center',
        padding: OPTION_PADDING,
        borderRadius: radius.md,
        borderWidth: OPTION_BORDER,
        borderColor: palette.hairline,
        backgroundColor: palette.surface,
    },
    selected: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
    stage: { flexGrow: 1, justifyContent: 'center', marginBottom: space.sm },
    preview: { alignSelf: 'center', borderRadius: radius.sm, borderWidth: 1, borderColor: palette.hairline, overflow: 'hidden' },
}));
