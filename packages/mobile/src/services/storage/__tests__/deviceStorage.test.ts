import { Platform } from 'react-native';
import { createDeviceStorage } from '../deviceStorage';

test('namespaces do not see each other', async () => {
    const [real, demo] = [createDeviceStorage('app'), createDeviceStorage('app-demo')];
    await real.set('team:a', 'real');
    await demo.set('team:b', 'demo');
    expect(await real.keys()).toEqual(['team:a']);
    expect(await real.getMany(['team:b', 'team:a'])).toEqual([null, 'real']);
});

test('on iOS, a value that shrinks stays long enough to keep its file', async () => {
    const storage = createDeviceStorage('shrinking');
    await storage.set('tactic:a', JSON.stringify('x'.repeat(2000)));
    await storage.set('tactic:a', '[1]');
    const text = await storage.get('tactic:a');
    expect([JSON.parse(text), text.length]).toEqual([[1], Platform.OS === 'ios' ? 1025 : 3]);
});
