import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  settleTax,
  type TaxAnswer,
  type TaxGroup,
  taxOfGroup,
  type TaxSide,
} from '@mileage/core/readiness/sales-tax';
import type { Change } from '@mileage/core/records/changes';
import { NO_TAX } from '@mileage/core/tax/canadian-sales-tax';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useEdit, useLive } from '../../runtime';
import {
  Amount,
  Beside,
  Button,
  Chip,
  Column,
  IconButton,
  Notice,
  OptionSheet,
  Row,
  Rule,
  showError,
  space,
  Text,
  useFormat,
} from '../../ui';
import { entriesHref, entryHref } from '../transactions/links';
import { useEntryWords } from '../transactions/use-entry-words';
import { useTaxOptions } from '../transactions/use-tax-options';
import { type BooksYear, listTaxGroups } from './queries';
import { QuestionList } from './question-list';

function useSave() {
  const edit = useEdit();
  const words = useEntryWords();
  return (changes: Change[]) => edit(changes, words.updated(changes.length));
}

function GroupRow({ group }: { group: TaxGroup }) {
  const { t } = useLingui();
  const format = useFormat();
  const words = useEntryWords();
  const taxes = useTaxOptions();
  const save = useSave();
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
    <Column role="group" aria-label={name} gap="sm" style={{ paddingTop: space.md }}>
      <Column>
        <Beside end={<Amount signed cents={totalCents} />}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
        </Beside>
        <Text variant="small" tone="muted">{`${when} · ${words.category(first)}`}</Text>
      </Column>
      <Row gap="sm" wrap justify="flex-end">
        <Row style={{ flexGrow: 1, flexShrink: 1 }}>
          <Chip
            label={suggestion ? labelOf(suggestion) : t`Choose the tax`}
            icon={ChevronDown}
            onPress={() => setIsChoosing(true)}
          />
        </Row>
        <IconButton icon={Pencil} label={t`Edit ${name}`} onPress={() => router.push(href)} />
        <IconButton
          variant="secondary"
          icon={Check}
          label={t`Confirm ${name}`}
          disabled={!suggestion}
          onPress={() => suggestion && save(settleTax(group, suggestion))}
        />
      </Row>
      <Rule />
      {isChoosing && (
        <OptionSheet<TaxAnswer>
          title={name}
          options={taxes.options}
          value={suggestion}
          onChange={(chosen) => void save(settleTax(group, chosen)).catch(showError)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Column>
  );
}

/** A bank's line shows only what was paid, so a registrant's tax would count in the profit. */
function TaxQuestion({ side, books }: { side: TaxSide; books: BooksYear }) {
  const { t } = useLingui();
  const save = useSave();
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
