export { PaymentsLayout as default } from '../../../features/payments/payments-layout';
