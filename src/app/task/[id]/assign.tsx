export { AssignUnitsScreen as default } from '../../../ui/tasks/assign-units-screen';
