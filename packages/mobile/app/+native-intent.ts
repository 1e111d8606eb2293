export { keepReturnLinkFromRouter as redirectSystemPath } from '../src/services/signIn/returnLink';
