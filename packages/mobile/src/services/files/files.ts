export interface PickedFile {
    name: string;
    /** In bytes, known before anything is read. */
    size: number;
    bytes(): Promise<Uint8Array>;
}

export interface TextFile {
    name: string;
    mimeType: string;
    text: string;
}

export interface PngImage {
    name: string;
    /** Without a `data:` prefix. */
    base64: string;
}

export interface Files {
    pick(): Promise<PickedFile | undefined>;
    /** The share sheet on a phone, a download in a browser. */
    shareText(file: TextFile): Promise<void>;
    shareImage(image: PngImage): Promise<void>;
    canSaveImages(): Promise<boolean>;
    /** To photos on a phone, a download in a browser. */
    saveImage(image: PngImage): Promise<'saved' | 'denied'>;
}

const MAX_STEM_LENGTH = 60;

/** A file name that every system accepts, from whatever the coach typed. */
export function fileName(title: string, extension: string): string {
    const stem = Array.from(title.replace(/[^\p{L}\p{N}]+/gu, ' ').trim())
        .slice(0, MAX_STEM_LENGTH)
        .join('');
    return `${stem.replaceAll(' ', '-') || 'Rosinbook'}.${extension}`;
}
