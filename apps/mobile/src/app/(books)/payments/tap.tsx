export { TapScreen as default } from '../../../features/payments/tap-screen';
