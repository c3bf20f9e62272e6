export { OpenEntriesScreen as default } from '../ui/logbook/open-entries-screen';
