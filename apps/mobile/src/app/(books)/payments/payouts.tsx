export { PayoutsScreen as default } from '../../../features/payments/payouts-screen';
