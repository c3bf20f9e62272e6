export { HandoverScreen as default } from '../ui/handover/handover-screen';
