export { LineupPlanScreen as default } from '../src/screens/innings/LineupPlanScreen';
