import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  settleTax,
  type TaxAnswer,
  type TaxGroup,
  taxOfGroup,
  type TaxSide,
} from '@mileage/core/readiness/sales-tax';
import { NO_TAX } from '@mileage/core/tax/canadian-sales-tax';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useLive } from '../../runtime';
import { Button, Chip, IconButton, Notice, OptionSheet, Row, showError, useFormat } from '../../ui';
import { SuggestionRow } from '../review/suggestion-row';
import { entriesHref, entryHref } from '../transactions/links';
import { useEditEntries } from '../transactions/use-edit-entries';
import { useEntryWords } from '../transactions/use-entry-words';
import { useTaxOptions } from '../transactions/use-tax-options';
import { type BooksYear, listTaxGroups } from './queries';
import { QuestionList } from './question-list';

function GroupRow({ group }: { group: TaxGroup }) {
  const { t } = useLingui();
  const format = useFormat();
  const words = useEntryWords();
  const taxes = useTaxOptions();
  const save = useEditEntries();
  const [isChoosing, setIsChoosing] = useState(false);
  const { entries, totalCents, suggestion } = group;
  const [first] = entries;
  const [name, count] = [words.title(first), entries.length];
  const when =
    count > 1
      ? t`${plural(count, { one: '# transaction', other: '# transactions' })}`
      : format.day(first.date);
  function labelOf(answer: TaxAnswer) {
    const taxName = answer.name === 'printed' ? t`As on the receipt` : taxes.name(answer);
    return answer === NO_TAX ? taxName : `${taxName} · ${format.money(taxOfGroup(group, answer))}`;
  }
  const href = count > 1 ? entriesHref({ ids: entries.map(({ id }) => id) }) : entryHref(first.id);

  return (
    <SuggestionRow
      name={name}
      detail={`${when} · ${words.category(first)}`}
      totalCents={totalCents}
      canConfirm={suggestion !== null}
      onConfirm={() => suggestion && save(settleTax(group, suggestion))}
    >
      <Row style={{ flexGrow: 1, flexShrink: 1 }}>
        <Chip
          label={suggestion ? labelOf(suggestion) : t`Choose the tax`}
          icon={ChevronDown}
          onPress={() => setIsChoosing(true)}
        />
      </Row>
      <IconButton icon={Pencil} label={t`Edit ${name}`} onPress={() => router.push(href)} />
      {isChoosing && (
        <OptionSheet<TaxAnswer>
          title={name}
          options={taxes.options}
          value={suggestion}
          onChange={(chosen) => void save(settleTax(group, chosen)).catch(showError)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </SuggestionRow>
  );
}

/** A bank's line shows only what was paid, so a registrant's tax would count in the profit. */
function TaxQuestion({ side, books }: { side: TaxSide; books: BooksYear }) {
  const { t } = useLingui();
  const save = useEditEntries();
  const query = useLive(listTaxGroups, books, side);
  const suggested = (query.data ?? []).flatMap((group) =>
    group.suggestion ? [settleTax(group, group.suggestion)] : [],
  );
  const count = suggested.length;
  const { id, region } = books.business;
  const notice = !region && (
    <Notice
      message={t`Say which province you are in, and its tax is suggested here.`}
      actions={[
        { label: t`Choose the province`, onPress: () => router.push(`/settings/business/${id}`) },
      ]}
    />
  );
  const footer = count > 1 && (
    <Button
      label={t`${plural(count, { one: 'Confirm # suggestion', other: 'Confirm all # suggestions' })}`}
      onPress={() => save(suggested.flat())}
    />
  );
  return (
    <QuestionList
      question={side === 'sales' ? 'tax' : 'tax-paid'}
      query={query}
      notice={notice}
      footer={footer}
    >
      {(group) => <GroupRow group={group} />}
    </QuestionList>
  );
}

export const TaxCollectedQuestion = (books: BooksYear) => (
  <TaxQuestion side="sales" books={books} />
);
export const TaxPaidQuestion = (books: BooksYear) => <TaxQuestion side="purchases" books={books} />;
