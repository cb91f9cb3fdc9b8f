export { EntryScreen as default } from '../../../features/transactions/entry-screens';
