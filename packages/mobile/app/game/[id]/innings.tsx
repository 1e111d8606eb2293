export { GamePlanScreen as default } from '../../../src/screens/innings/GamePlanScreen';
