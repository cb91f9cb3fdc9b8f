export { PaymentScreen as default } from '../../../features/payments/payment-screen';
