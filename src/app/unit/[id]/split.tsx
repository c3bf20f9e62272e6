export { UnitSplitScreen as default } from '../../../ui/units/unit-split-screen';
