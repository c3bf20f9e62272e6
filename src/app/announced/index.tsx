export { AnnouncedUnitsScreen as default } from '../../ui/announced-units/announced-units-screen';
