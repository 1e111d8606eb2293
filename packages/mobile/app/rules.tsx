export { RulesScreen as default } from '../src/screens/rules/RulesScreen';
