export { ImportScreen as default } from '../ui/announced-units/import-screen';
