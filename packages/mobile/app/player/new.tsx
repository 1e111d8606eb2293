export { AddPlayerScreen as default } from '../../src/screens/team/PlayerFormScreen';
