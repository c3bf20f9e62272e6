export { MoreScreen as default } from '../../ui/shell/more-screen';
