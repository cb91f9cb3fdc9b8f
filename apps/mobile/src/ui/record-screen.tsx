import { useLingui } from '@lingui/react/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { goBack, Screen } from './screen';
import { EmptyState, type Loadable, Loaded } from './states';

interface RecordScreenProps<Data> {
  query: Loadable<Data | null>;
  title: string;
  /** What to say if there is no such record. */
  missing: string;
  children: (data: Data) => ReactNode;
}

/** Loads one record for its screen. That stays, with what was typed, if the record is then deleted. */
export function RecordScreen<Data>({ query, title, missing, children }: RecordScreenProps<Data>) {
  const { t } = useLingui();
  const [found, setFound] = useState<Data>();
  if (query.data && query.data !== found) setFound(query.data);
  if (found) return children(found);
  return (
    <Screen title={title}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon={SearchX}
            title={missing}
            action={{ label: t`Go back`, onPress: goBack }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
