export { SecurityScreen as default } from '../ui/lock/security-screen';
