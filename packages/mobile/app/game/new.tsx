export { GameSetupScreen as default } from '../../src/screens/games/GameSetupScreen';
