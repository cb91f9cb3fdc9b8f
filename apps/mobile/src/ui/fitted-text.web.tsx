import { useLayoutEffect, useRef } from 'react';
import { Text, type TextProps } from 'react-native';

/** Browsers have no `adjustsFontSizeToFit`. */
export function FittedText(props: TextProps) {
  const ref = useRef<Text & HTMLElement>(null);

  function fit() {
    const line = ref.current;
    if (!line?.clientWidth) return;
    line.style.zoom = '';
    const { clientWidth, scrollWidth } = line;
    // Both widths are rounded, so a little is left to spare.
    if (scrollWidth > clientWidth) line.style.zoom = String((0.97 * clientWidth) / scrollWidth);
  }

  useLayoutEffect(fit, [props.children]);
  return <Text {...props} ref={ref} numberOfLines={1} onLayout={fit} />;
}
