import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
    getMediaLibraryPermissionsAsync,
    launchImageLibraryAsync,
    PermissionStatus,
    type ImagePickerAsset,
} from 'expo-image-picker';
import type { PhotoPick } from './photos';

const PHOTO_SIDE = 256;

async function squareThumbnail({ uri, width, height }: ImagePickerAsset): Promise<string> {
    const side = Math.min(width, height);
    const image = await ImageManipulator.manipulate(uri)
        .crop({ originX: Math.floor((width - side) / 2), originY: Math.floor((height - side) / 2), width: side, height: side })
        .resize({ width: PHOTO_SIDE, height: PHOTO_SIDE })
        .renderAsync();
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
    if (!base64) throw new Error('The photo could not be read.');
    return base64;
}

export async function pickPhoto(): Promise<PhotoPick> {
    try {
        // The system picker hands over one photo without access to the library, so nothing is asked first.
        const asset = (await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] })).assets?.[0];
        return asset ? { status: 'picked', base64: await squareThumbnail(asset) } : { status: 'cancelled' };
    } catch (error) {
        if ((await getMediaLibraryPermissionsAsync()).status === PermissionStatus.DENIED) return { status: 'denied' };
        throw error;
    }
}
