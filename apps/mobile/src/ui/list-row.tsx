import { type Href, router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActionIcon, type Glyph, Icon } from './icon';
import { Beside, Row } from './layout';
import { Text } from './text';
import { space, themedStyles, type Tone, useIsTextLarge } from './theme';
import { Touchable, type TouchableProps } from './touchable';
import { useAction } from './use-action';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'onLongPress' | 'disabled'
> {
  title: string;
  detail?: ReactNode;
  icon?: Glyph;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Opens another screen, and shows a chevron. */
  href?: Href;
  /** With `href`, it prepares the screen that opens. */
  onPress?: () => unknown;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  href,
  onPress,
  ...touchable
}: ListRowProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { run, isBusy } = useAction(() => {
    const work = onPress?.();
    if (href) router.navigate(href);
    return work;
  });
  const glyph = icon ? <ActionIcon icon={icon} tone={tone} isBusy={isBusy} /> : leading;
  const chevron = href !== undefined && <Icon icon={ChevronRight} tone="muted" size={20} />;
  const hasIconsAbove = isTextLarge && Boolean(glyph);
  const content = (
    <Row gap="md" style={styles.row}>
      {!hasIconsAbove && glyph}
      <Beside grow end={trailing}>
        {hasIconsAbove && (
          <Row justify="space-between">
            {glyph}
            {chevron}
          </Row>
        )}
        <Text variant="strong" tone={tone} numberOfLines={isTextLarge ? 6 : 3}>
          {title}
        </Text>
        {typeof detail === 'string' ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </Beside>
      {!hasIconsAbove && chevron}
    </Row>
  );
  if (!href && !onPress) return content;
  return (
    <Touchable {...touchable} aria-busy={isBusy} onPress={run} style={styles.bleed}>
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 56,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  bleed: { marginHorizontal: -space.sm, paddingHorizontal: space.sm },
}));
