export { DestinationScreen as default } from '../ui/dashboard/destination-screen';
