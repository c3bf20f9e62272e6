export { NewEntryScreen as default } from '../../ui/logbook/new-entry-screen';
