export { RestoreScreen as default } from '../ui/backup/restore-screen';
