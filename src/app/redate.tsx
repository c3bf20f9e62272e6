export { RedateScreen as default } from '../ui/history/redate-screen';
