export { TacticsScreen as default } from '../src/screens/tactics/TacticsScreen';
