export { CheckoutScreen as default } from '../ui/units/checkout-screen';
