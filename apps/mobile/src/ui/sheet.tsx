import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactNode, useEffect, useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from './choice';
import { confirmDiscard } from './confirm';
import { SearchField } from './fields/text-field';
import { TypingContext } from './fields/typing';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { Overlays } from './overlays';
import { SheetFrame, type SheetProps } from './sheet-frame';
import { Text } from './text';
import { MostGrowthContext, space } from './theme';
import { hideToast } from './toast-store';

/** Open while it is mounted. Once something is typed in it, it asks before it is dismissed. */
export function Sheet({ onClose, ...frame }: SheetProps) {
  const [hasTyping, noteTyping] = useReducer(() => true, false);
  // An older toast would lie over the sheet's fields.
  useEffect(() => hideToast(), []);
  async function dismiss() {
    if (!hasTyping || (await confirmDiscard())) onClose();
  }
  return (
    <TypingContext value={noteTyping}>
      {/* It may have been opened from a bar, whose limit isn't for it. */}
      <MostGrowthContext value={undefined}>
        <SheetFrame {...frame} onClose={() => void dismiss()} above={<Overlays />} />
      </MostGrowthContext>
    </TypingContext>
  );
}

const SEARCH_FROM_OPTIONS = 12;

const searchable = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** Picks one option and closes. A long list can be searched. */
export function OptionSheet<const Value>({
  title,
  options,
  value,
  onChange,
  onClose,
  footer,
}: OptionSheetProps<Value>) {
  const { t } = useLingui();
  const [search, setSearch] = useState('');
  const wanted = searchable(search.trim());
  const shown = options.filter(({ label, detail = '' }) =>
    searchable(`${label} ${detail}`).includes(wanted),
  );
  const header = options.length >= SEARCH_FROM_OPTIONS && (
    <SearchField label={t`Search`} value={search} onChange={setSearch} />
  );
  return (
    <Sheet title={title} onClose={onClose} header={header} footer={footer}>
      <View role="radiogroup" aria-label={title}>
        {shown.map((option, index) => (
          <Fragment key={index}>
            {option.group !== shown[index - 1]?.group && (
              <Text variant="caption" tone="muted" style={styles.group}>
                {option.group}
              </Text>
            )}
            <ListRow
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              detail={option.detail}
              trailing={option.value === value && <Icon icon={Check} tone="accent" />}
              onPress={() => {
                onChange(option.value);
                onClose();
              }}
            />
          </Fragment>
        ))}
      </View>
      {shown.length === 0 && <Text tone="muted">{t`Nothing matches.`}</Text>}
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { paddingTop: space.lg } });
