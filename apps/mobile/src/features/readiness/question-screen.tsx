import { Redirect, useLocalSearchParams } from 'expo-router';
import { LoadingScreen } from '../../ui';
import { useBooksYear } from '../exports/use-books-year';
import { DuplicateQuestion, FuelQuestion, ReceiptQuestion } from './entry-questions';
import { HomeQuestion } from './home-question';
import { PurposeQuestion } from './purpose-question';
import { TaxCollectedQuestion, TaxPaidQuestion } from './sales-tax-question';
import { TaxInIncomeQuestion } from './tax-in-income';
import { Question } from './use-question-words';

const SCREENS = {
  purpose: PurposeQuestion,
  receipt: ReceiptQuestion,
  fuel: FuelQuestion,
  'tax-in-income': TaxInIncomeQuestion,
  tax: TaxCollectedQuestion,
  'tax-paid': TaxPaidQuestion,
  home: HomeQuestion,
  duplicate: DuplicateQuestion,
};

export function QuestionScreen() {
  const question = Question.safeParse(useLocalSearchParams().question).data;
  const { business, year } = useBooksYear();
  if (!question) return <Redirect href="/exports" />;
  const Shown = SCREENS[question];
  return year.data ? <Shown business={business} year={year.data} /> : <LoadingScreen />;
}
