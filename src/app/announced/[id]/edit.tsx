export { EditAnnouncedUnitScreen as default } from '../../../ui/announced-units/edit-announced-unit-screen';
