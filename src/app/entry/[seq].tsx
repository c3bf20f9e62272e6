export { EntryScreen as default } from '../../ui/logbook/entry-screen';
