export { TeamScreen as default } from '../../src/screens/team/TeamScreen';
