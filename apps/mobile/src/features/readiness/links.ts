import type { BooksYear } from './queries';
import type { Question } from './use-question-words';

export const questionHref = (question: Question, { business, year }: BooksYear) => ({
  pathname: '/tax-time/[question]',
  params: { question, businessId: business.id, year },
});
