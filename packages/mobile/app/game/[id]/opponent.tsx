export { OpponentOrderScreen as default } from '../../../src/screens/people/OpponentOrderScreen';
