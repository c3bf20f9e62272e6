export { TaskEditScreen as default } from '../../../ui/tasks/task-edit-screen';
