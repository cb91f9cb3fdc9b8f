export { AnalyzeScreen as default } from '../../../features/analyze/analyze-screen';
