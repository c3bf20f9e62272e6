export { ActivityScreen as default } from '../ui/activity/activity-screen';
