import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ImageFormat } from './imageFormats';

/** The layout width that captures sharply: one device pixel to an image pixel on phones, one CSS pixel in a browser. */
export const captureWidth = ({ width }: ImageFormat): number => (Platform.OS === 'web' ? width : width / PixelRatio.get());

/** A base64 PNG of exactly the format's size. */
export function captureCard(card: RefObject<View | null>, { width, height }: ImageFormat): Promise<string> {
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    return captureRef(card, { format: 'png', result: 'base64', width: width / pixelsPerUnit, height: height / pixelsPerUnit });
}
