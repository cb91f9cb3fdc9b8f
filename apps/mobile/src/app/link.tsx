export { LinkScreen as default } from '../features/accounts/link-screen';
