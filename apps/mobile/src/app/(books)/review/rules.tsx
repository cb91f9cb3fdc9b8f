export { RulesScreen as default } from '../../../features/review/rules-screen';
