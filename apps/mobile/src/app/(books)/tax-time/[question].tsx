export { QuestionScreen as default } from '../../../features/readiness/question-screen';
