export { ScanScreen as default } from '../ui/scanning/scan-screen';
