import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { captureCard, captureWidth } from '../captureCard';
import { IMAGE_FORMATS } from '../imageFormats';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('the size is asked for in points on iOS and in pixels on Android', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    await captureCard({ current: null }, IMAGE_FORMATS.story);
    expect(captureWidth(IMAGE_FORMATS.story)).toBe(360);
    expect(captureRef.mock.lastCall[1]).toMatchObject(
        Platform.OS === 'ios' ? { width: 360, height: 640 } : { width: 1080, height: 1920 }
    );
});
