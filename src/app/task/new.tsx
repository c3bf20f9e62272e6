export { NewTaskScreen as default } from '../../ui/tasks/new-task-screen';
