export { createAsyncStorage as createDeviceStorage } from './asyncStorage';
