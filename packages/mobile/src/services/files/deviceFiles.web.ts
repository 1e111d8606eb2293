import { getDocumentAsync } from 'expo-document-picker';
import type { Files, PngImage } from './files';

const DOWNLOAD_GRACE_MS = 60_000;

function download(file: File): void {
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

const pngFile = ({ name, base64 }: PngImage): File =>
    new File([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))], name, { type: 'image/png' });

export const deviceFiles: Files = {
    async pick() {
        const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
        return file && { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
    },
    shareText: async ({ name, mimeType, text }) => download(new File([text], name, { type: mimeType })),
    async shareImage(image) {
        const file = pngFile(image);
        if (!navigator.canShare?.({ files: [file] })) return download(file);
        // A browser refuses to share once the tap is a few seconds old. Closing the sheet is no failure.
        await navigator.share({ files: [file] }).catch((error: Error) => error.name === 'AbortError' || download(file));
    },
    canSaveImages: async () => true,
    async saveImage(image) {
        download(pngFile(image));
        return 'saved';
    },
};
