import { brand, radius, space } from '@rosinbook/shared/theme';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useSnackbar } from '../../hooks/useMessages';
import { AppText, Badge, Button, Card } from '../common';
import { CheerTotals } from './Cheers';
import { useSharingStatus } from './useSharingStatus';

const MAX_CODE_SIZE = 360;
/** In landscape the card is one of two columns. */
const CODE_WIDTH_RATIO = { portrait: 0.54, landscape: 0.33 };

export function LinkCard({ gameId, link, title }: { gameId: string; link: string; title: string }): ReactElement {
    const { t } = useTranslation();
    const showSnack = useSnackbar();
    const { icon, tone, sentence } = useSharingStatus(gameId);
    const { width, height } = useWindowDimensions();
    const size = Math.min(MAX_CODE_SIZE, Math.round(width * CODE_WIDTH_RATIO[height > width ? 'portrait' : 'landscape']));

    async function copy(): Promise<void> {
        const copied = await setStringAsync(link).catch(() => false);
        showSnack({ message: t(copied ? 'broadcast.link.copied' : 'broadcast.link.notCopied') });
    }

    /** Many desktop browsers have no share sheet, and those that do report closing it as an error. */
    function share(): void {
        Share.share({ title, message: `${title}\n${link}` }).catch((error: Error) =>
            error.name === 'AbortError' ? undefined : copy()
        );
    }

    return (
        <Card>
            <View style={styles.centered}>
                <View>
                    <Badge label={sentence} icon={icon} tone={tone} />
                </View>
                <View accessible role="img" aria-label={t('broadcast.link.qrCode')} style={styles.code}>
                    <QRCode value={link} size={size} color={brand.navy} backgroundColor={brand.white} />
                </View>
                <AppText variant="heading" align="center">
                    {t('broadcast.link.scan')}
                </AppText>
                <AppText variant="caption" color="muted" align="center" selectable style={styles.link}>
                    {link}
                </AppText>
            </View>
            <View style={styles.buttons}>
                <Button
                    kind="secondary"
                    compact
                    icon="content-copy"
                    label={t('broadcast.link.copy')}
                    onPress={copy}
                    style={styles.button}
                />
                <Button compact icon="export-variant" label={t('broadcast.link.share')} onPress={share} style={styles.button} />
            </View>
            <CheerTotals gameId={gameId} />
        </Card>
    );
}

const styles = StyleSheet.create({
    centered: { alignItems: 'center', gap: space.sm },
    // A scanner needs a light margin, in the dark theme too.
    code: { padding: space.xl, borderRadius: radius.md, backgroundColor: brand.white },
    link: { alignSelf: 'stretch', fontSize: 12 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
    button: { flexGrow: 1 },
});
