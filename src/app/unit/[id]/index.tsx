export { UnitDetailScreen as default } from '../../../ui/units/unit-detail-screen';
