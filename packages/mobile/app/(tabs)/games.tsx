export { GamesScreen as default } from '../../src/screens/games/GamesScreen';
