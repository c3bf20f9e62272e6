export { TransferScreen as default } from '../ui/transfer/transfer-screen';
