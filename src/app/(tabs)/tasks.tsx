export { TasksScreen as default } from '../../ui/tasks/tasks-screen';
