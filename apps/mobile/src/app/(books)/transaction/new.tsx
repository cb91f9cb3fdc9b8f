export { NewEntryScreen as default } from '../../../features/transactions/entry-screens';
