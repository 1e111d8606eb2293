export { RatingsScreen as default } from '../../../src/screens/games/RatingsScreen';
