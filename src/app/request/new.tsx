export { NewRequestScreen as default } from '../../ui/tasks/new-task-screen';
