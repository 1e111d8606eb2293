export { ImportScreen as default } from '../src/screens/team/ImportScreen';
