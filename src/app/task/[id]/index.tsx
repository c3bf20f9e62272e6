export { TaskDetailScreen as default } from '../../../ui/tasks/task-detail-screen';
