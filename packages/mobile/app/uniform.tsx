export { UniformScreen as default } from '../src/screens/uniform/UniformScreen';
