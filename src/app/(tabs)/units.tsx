export { UnitsScreen as default } from '../../ui/units/units-screen';
