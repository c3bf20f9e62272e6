export { LogbookScreen as default } from '../../ui/logbook/logbook-screen';
