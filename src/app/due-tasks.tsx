export { DueTasksScreen as default } from '../ui/alerts/due-list-screens';
