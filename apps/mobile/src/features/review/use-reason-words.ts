import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Proposal } from '@mileage/core/books/review';
import { useFormat } from '../../ui';

export function useReasonWords() {
  const { t } = useLingui();
  const format = useFormat();

  function why(reason: Proposal['reason']): string {
    switch (reason.kind) {
      case 'own':
        return t`As it was entered.`;
      case 'rule':
        return t`Your rule for “${{ pattern: reason.pattern }}”.`;
      case 'history': {
        const { count } = reason;
        return t`${plural(count, { one: 'You chose this last time.', other: 'You chose this # times before.' })}`;
      }
      case 'personal-category':
        return t`You usually mark “${{ category: format.category(reason.categoryKey) }}” as personal.`;
      case 'household':
        return t`Most spending there is personal.`;
      case 'merchant':
        return t`The usual category for ${{ name: reason.name }}.`;
      case 'word':
        return t`Its name says “${{ word: reason.word }}”.`;
      case 'payout':
        return t`A payout from ${{ processor: reason.processor }}, whose sales are in your books already.`;
      case 'net-payout':
        return t`A payout from ${{ processor: reason.processor }}, after its fee.`;
      case 'card-payment':
        return t`A card payment. The purchases are the expenses.`;
      case 'transfer':
        return t`It reads like a move between your own accounts.`;
      case 'platform':
        return t`It reads like pay for your work.`;
      case 'deposit':
        return t`Most money in is a sale.`;
      case 'prefilled':
        return t`From its receipt or statement.`;
    }
  }

  return ({ reason, categoryKey }: Proposal) => {
    const isGuessedMeal = categoryKey === 'meals' && ['merchant', 'word'].includes(reason.kind);
    return isGuessedMeal
      ? t`Business with a client or on a trip away. Otherwise personal.`
      : why(reason);
  };
}
