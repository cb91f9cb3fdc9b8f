import type { Alike } from '@mileage/core/books/review';
import { isMatch, type MatchQuestion } from '@mileage/core/matching/match';
import { OpenDepositQuestion } from './open-deposit';
import { ProposedMatch } from './proposed-match';

export const MatchItem = ({ group: [first, ...others] }: { group: Alike<MatchQuestion> }) =>
  isMatch(first) ? (
    <ProposedMatch match={first} others={others.filter(isMatch)} />
  ) : (
    <OpenDepositQuestion deposit={first} />
  );
