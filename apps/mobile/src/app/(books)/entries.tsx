export { EntriesScreen as default } from '../../features/transactions/transactions-screen';
