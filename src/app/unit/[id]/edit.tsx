export { UnitEditScreen as default } from '../../../ui/units/unit-edit-screen';
