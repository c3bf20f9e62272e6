export { AnnounceUnitScreen as default } from '../../ui/announced-units/announce-unit-screen';
