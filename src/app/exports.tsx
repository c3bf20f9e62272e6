export { ExportsScreen as default } from '../ui/exports/exports-screen';
