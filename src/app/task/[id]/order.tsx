export { WrittenOrderScreen as default } from '../../../ui/exports/written-order-screen';
