export { BanksScreen as default } from '../../features/banks/banks-screen';
