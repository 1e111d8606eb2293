export { DefenseScreen as default } from '../../../src/screens/people/DefenseScreen';
