export { PlayerScreen as default } from '../../../src/screens/player/PlayerScreen';
