export { ExportScreen as default } from '../../ui/exports/export-screen';
