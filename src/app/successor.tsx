export { SuccessorScreen as default } from '../ui/archive/successor-screen';
