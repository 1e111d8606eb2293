export { SummaryScreen as default } from '../../../src/screens/games/SummaryScreen';
