export { StatsScreen as default } from '../../src/screens/stats/StatsScreen';
