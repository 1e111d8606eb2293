export { EventFormScreen as default } from '../../src/screens/schedule/EventFormScreen';
