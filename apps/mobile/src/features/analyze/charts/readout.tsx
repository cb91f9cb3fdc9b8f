import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { AccessibilityInfo } from 'react-native';
import { Column, IconButton, Row, Text } from '../../../ui';
import { type Timeline, useColumnName } from './series';
import { Values } from './values';

interface ReadoutProps extends Timeline {
  activeIndex: number;
  onChoose: (index: number) => void;
}

/**
 * The legend, with the chosen column's values. It stands above, where no hand hides it. A bar can be
 * narrower than a thumb, so whatever a bar does is done here at full size.
 */
export function Readout({ step, columns, series, activeIndex, onChoose }: ReadoutProps) {
  const { t } = useLingui();
  const nameOf = useColumnName(step);
  const active = columns[activeIndex];
  if (!active) return null;

  function stepTo(index: number) {
    const column = columns[index];
    return {
      disabled: !column,
      onPress: () => {
        onChoose(index);
        // A phone, unlike a browser, doesn't speak a status that changes.
        if (column) AccessibilityInfo.announceForAccessibility(nameOf(column.period));
      },
    };
  }

  const [previous, next] =
    step === 'year' ? [t`Previous year`, t`Next year`] : [t`Previous month`, t`Next month`];
  return (
    <Column>
      <Row>
        <Column grow role="status">
          <Text variant="label">{nameOf(active.period)}</Text>
        </Column>
        <IconButton icon={ChevronLeft} label={previous} {...stepTo(activeIndex - 1)} />
        <IconButton icon={ChevronRight} label={next} {...stepTo(activeIndex + 1)} />
      </Row>
      <Values isLegend name={nameOf(active.period)} column={active} series={series} />
    </Column>
  );
}
