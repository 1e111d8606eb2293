export { MissingScreen as default } from '../../src/screens/recovery/MissingScreen';
