export { ArchiveScreen as default } from '../ui/archive/archive-screen';
