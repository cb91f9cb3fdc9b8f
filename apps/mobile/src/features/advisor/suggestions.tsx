import { useLingui } from '@lingui/react/macro';
import { yearOf } from '@mileage/core/day';
import { View } from 'react-native';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useBusiness, useLive, useToday } from '../../runtime';
import { ListRow, Text } from '../../ui';
import { getTaxYear } from '../exports/tax-year';

const SHOWN_IN_A_CHAT = 3;

interface SuggestionsProps {
  asked: string[];
  onAsk: (question: string) => unknown;
}

export function Suggestions({ asked, onAsk }: SuggestionsProps) {
  const { t } = useLingui();
  const today = useToday();
  const year = useLive(getTaxYear, useBusiness().id, today).data ?? yearOf(today);
  const questions = [
    t`Where did my money go last month?`,
    t`Help me review transactions and trips`,
    t`How does this month compare with last month?`,
    t`Which charges are recurring?`,
    t`Was any spending unusual last month?`,
    t`Who are my best customers?`,
    t`How long will my cash last?`,
    t`What is my mileage for ${year}?`,
  ].filter((question) => !asked.includes(question));
  if (questions.length === 0) return null;
  return (
    <View>
      <Text variant="caption" tone="muted">{t`You could ask`}</Text>
      {questions.slice(0, asked.length > 0 ? SHOWN_IN_A_CHAT : undefined).map((question) => (
        <ListRow
          key={question}
          icon={CornerDownRight}
          title={question}
          onPress={() => onAsk(question)}
        />
      ))}
    </View>
  );
}
