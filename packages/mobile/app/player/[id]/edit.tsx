export { EditPlayerScreen as default } from '../../../src/screens/team/PlayerFormScreen';
