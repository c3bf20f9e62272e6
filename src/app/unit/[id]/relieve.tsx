export { ReliefScreen as default } from '../../../ui/dispatch/relief-screen';
