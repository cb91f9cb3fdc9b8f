import { Children, type ReactNode, type Ref } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import {
  BAR_GROWTH,
  MostGrowthContext,
  size,
  type Space,
  space,
  useColors,
  useIsTextLarge,
  useTextScale,
} from './theme';

interface FlexProps extends ViewProps {
  ref?: Ref<View>;
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...props }: FlexProps) {
  const flex = { gap: gap && space[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[flex, grow && styles.grow, style]} />;
}

export function Row({ align = 'center', wrap, style, ...props }: FlexProps & { wrap?: boolean }) {
  const isSpread = wrap && props.justify === 'space-between' && !props.gap;
  return (
    <Column
      {...props}
      align={align}
      style={[styles.row, wrap && styles.wrap, isSpread && styles.apart, style]}
    />
  );
}

const LEAST_FOR_WORDS = 140;

/** Words with something at their end, which drops below them if large text leaves them no room. */
export function Beside({ end, style, children, ...row }: FlexProps & { end: ReactNode }) {
  const flexBasis = LEAST_FOR_WORDS * useTextScale();
  return (
    <Row {...row} wrap justify="flex-end" style={[styles.beside, style]}>
      <Column style={[styles.words, { flexBasis }]}>{children}</Column>
      {end}
    </Row>
  );
}

/** Fields that share a line equally, or stand one above the other when text is large. */
export function SideBySide({ children }: { children: ReactNode }) {
  const isInRow = !useIsTextLarge();
  return (
    <Column gap="md" style={isInRow && styles.row}>
      {Children.map(children, (child) => (
        <Column grow={isInRow}>{child}</Column>
      ))}
    </Column>
  );
}

/** Holds what never scrolls away. Its words grow little, or they would crowd the content out. */
export function Bar({ children }: { children: ReactNode }) {
  return <MostGrowthContext value={BAR_GROWTH}>{children}</MostGrowthContext>;
}

/** The page's margins, and its greatest width on a desktop. */
export function Page({ style, ...props }: FlexProps) {
  return <Column {...props} style={[styles.page, style]} />;
}

export function Rule({ heavy }: { heavy?: boolean }) {
  const { ink, hairline } = useColors();
  return (
    <View style={{ height: heavy ? size.rule : 1, backgroundColor: heavy ? ink : hairline }} />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  // What is spread out wraps before it touches.
  apart: { columnGap: space.lg },
  beside: { columnGap: space.md, rowGap: space.xs },
  words: { flexGrow: 1, flexShrink: 1 },
  page: {
    width: '100%',
    maxWidth: size.page,
    // A list's header lies in no flex box on the web, where `alignSelf` would do nothing.
    marginHorizontal: 'auto',
    paddingHorizontal: space.margin,
  },
});
