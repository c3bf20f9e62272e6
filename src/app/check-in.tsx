export { CheckInScreen as default } from '../ui/check-in/check-in-screen';
