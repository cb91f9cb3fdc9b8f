export { RunwayScreen as default } from '../../features/analyze/outlook';
