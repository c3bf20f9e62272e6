export { TabLayout as default } from '../../ui/shell/tab-layout';
