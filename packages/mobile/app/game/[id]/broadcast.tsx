export { BroadcastScreen as default } from '../../../src/screens/broadcast/BroadcastScreen';
