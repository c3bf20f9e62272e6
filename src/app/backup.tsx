export { BackupScreen as default } from '../ui/backup/backup-screen';
