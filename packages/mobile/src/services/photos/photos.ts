/** Players' photos by file name. Contents are base64 JPEG. */
export interface PhotoStore {
    uri(name: string): string | undefined;
    read(name: string): Promise<string | undefined>;
    write(name: string, base64: string): Promise<void>;
    remove(name: string): Promise<void>;
    names(): Promise<string[]>;
}

export type PhotoPick = { status: 'picked'; base64: string } | { status: 'cancelled' | 'denied' };

export interface Photos extends PhotoStore {
    pick(): Promise<PhotoPick>;
}

export const jpegDataUri = (base64: string): string => `data:image/jpeg;base64,${base64}`;
