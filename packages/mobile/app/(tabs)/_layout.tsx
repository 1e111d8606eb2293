export { HomeTabs as default } from '../../src/shell/HomeTabs';
