export { PlayLogScreen as default } from '../../../src/screens/corrections/PlayLogScreen';
