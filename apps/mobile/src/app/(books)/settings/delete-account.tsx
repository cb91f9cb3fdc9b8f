export { DeleteAccountScreen as default } from '../../../features/own-data/delete-account-screen';
