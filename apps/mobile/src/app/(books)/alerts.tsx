export { LimitsScreen as default } from '../../features/alerts/limits-screen';
