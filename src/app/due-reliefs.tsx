export { DueReliefsScreen as default } from '../ui/alerts/due-list-screens';
