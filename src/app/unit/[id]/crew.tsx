export { CrewChangeScreen as default } from '../../../ui/units/crew-change-screen';
