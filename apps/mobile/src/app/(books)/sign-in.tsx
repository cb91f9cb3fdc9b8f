export { ExpiredSessionScreen as default } from '../../features/accounts/sign-in-screen';
