import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useLingui } from '@lingui/react/macro';
import { IconButton } from './button';
import { type Glyph, Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { size, space, themedStyles } from './theme';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** A heading that neighbouring options share in a long list. */
  group?: string;
}

interface SegmentedProps<Value> {
  /** Spoken, not shown. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

/** Two to four choices, all in view. */
export function Segmented<const Value>({ label, options, value, onChange }: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" wrap style={styles.segments}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text variant="label" tone={isChosen ? 'paper' : 'ink'} style={styles.centered}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Follows the label: a chevron on a filter, a cross on what can be cleared. */
  icon?: Glyph;
  spokenLabel?: string;
}

/** A filter or a suggestion. It looks small, and its target is still thumb-sized. */
export function Chip({ label, spokenLabel, onPress, selected, icon }: ChipProps) {
  const styles = useStyles();
  const tone = selected ? 'paper' : 'ink';
  return (
    <Touchable aria-label={spokenLabel ?? label} onPress={onPress} style={styles.chipTarget}>
      <Row gap="xs" style={[styles.chip, selected && styles.chosen]}>
        <Text variant="label" tone={tone} numberOfLines={3} style={styles.chipLabel}>
          {label}
        </Text>
        {icon && <Icon icon={icon} tone={tone} size={16} />}
      </Row>
    </Touchable>
  );
}

const EARLIEST_YEAR = 1970;

interface YearSwitchProps {
  year: number;
  onChange: (year: number) => void;
  latest?: number;
}

export function YearSwitch({ year, onChange, latest = 9999 }: YearSwitchProps) {
  const { t } = useLingui();
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={t`Previous year`}
        disabled={year <= EARLIEST_YEAR}
        onPress={() => onChange(year - 1)}
      />
      <Text variant="heading" tabular aria-live="polite">
        {year}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t`Next year`}
        disabled={year >= latest}
        onPress={() => onChange(year + 1)}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  segments: { backgroundColor: colors.wash, borderRadius: size.radius },
  segment: { flexGrow: 1, paddingHorizontal: space.sm, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  chosen: { backgroundColor: colors.ink },
  chipTarget: { maxWidth: '100%', paddingVertical: space.xs, backgroundColor: 'transparent' },
  chip: {
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: size.radius,
    backgroundColor: colors.wash,
  },
  chipLabel: { flexShrink: 1, minWidth: 0 },
}));
