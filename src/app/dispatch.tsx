export { DispatchScreen as default } from '../ui/tasks/new-task-screen';
