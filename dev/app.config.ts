import 'tsx/cjs';
import { appConfig } from '@rosinbook/mobile/app.config';
import type { ExpoConfig } from 'expo/config';

export default (): ExpoConfig => appConfig('../packages/mobile/assets');
