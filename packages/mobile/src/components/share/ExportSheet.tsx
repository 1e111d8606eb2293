import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSnackbar } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { fileName } from '../../services/files/files';
import { Button, Notice, Sheet } from '../common';
import { captureCard, captureWidth } from './captureCard';
import { CardFrame } from './CardFrame';
import { FormatPreviews } from './FormatPreviews';
import type { CardCanvas, ImageFormat } from './imageFormats';

interface Props extends PropsWithChildren {
    title: string;
    /** Becomes the file's name. */
    imageName: string;
    formats: readonly [ImageFormat, ...ImageFormat[]];
    renderCard: (canvas: CardCanvas) => ReactNode;
    onClose: () => void;
}

type Destination = 'share' | 'save';

/** Previews a card, then shares or saves it as an image. Its children are further buttons. */
export function ExportSheet({ title, imageName, formats, renderCard, onClose, children }: Props): ReactElement {
    const { t } = useTranslation();
    const { files } = useServices();
    const showSnack = useSnackbar();
    const card = useRef<View>(null);
    const [chosenName, setChosenName] = useState<ImageFormat['name']>();
    const [busy, setBusy] = useState<Destination>();
    const [failed, setFailed] = useState(false);
    const [maySave, setMaySave] = useState(true);
    const format = formats.find(({ name }) => name === chosenName) ?? formats[0];

    useEffect(() => {
        files.canSaveImages().then(setMaySave, () => setMaySave(false));
    }, [files]);

    const deliver = async (destination: Destination): Promise<void> => {
        const image = { name: fileName(imageName, 'png'), base64: await captureCard(card, format) };
        if (destination === 'share') return files.shareImage(image);
        if ((await files.saveImage(image)) === 'saved') showSnack({ message: t('share.saved') });
        else setMaySave(false);
    };

    const send = (destination: Destination): void => {
        setBusy(destination);
        setFailed(false);
        deliver(destination)
            .catch(() => setFailed(true))
            .finally(() => setBusy(undefined));
    };

    return (
        <>
            <Portal>
                <View style={styles.wings}>
                    <View style={styles.offstage}>
                        <CardFrame ref={card} format={format} width={captureWidth(format)} renderCard={renderCard} />
                    </View>
                </View>
            </Portal>
            <Sheet title={title} onClose={onClose}>
                <FormatPreviews
                    formats={formats}
                    chosen={format}
                    onChoose={({ name }) => busy ?? setChosenName(name)}
                    renderCard={renderCard}
                />
                {failed && <Notice tone="out" message={t('share.failed')} />}
                <Button icon="export-variant" label={t('share.shareImage')} busy={busy === 'share'} onPress={() => send('share')} />
                {maySave ? (
                    <Button
                        kind="secondary"
                        icon="download"
                        label={t('share.saveImage')}
                        busy={busy === 'save'}
                        onPress={() => send('save')}
                    />
                ) : (
                    <Notice message={t('share.denied')} />
                )}
                {children}
            </Sheet>
        </>
    );
}

const styles = StyleSheet.create({
    wings: { flex: 1, pointerEvents: 'none' },
    offstage: { position: 'absolute', right: '100%', bottom: '100%' },
});
