export { SpendingScreen as default } from '../../features/alerts/spending-screen';
