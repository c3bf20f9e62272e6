export { FormationArrivalScreen as default } from '../../ui/announced-units/formation-arrival-screen';
