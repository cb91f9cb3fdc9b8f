import { minBy, noop } from 'es-toolkit';
import { createContext, type ReactNode, useCallback, useRef } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { space } from './theme';

/** Scrolls a part into view and speaks its words. Of several that ask at once, the topmost wins. */
export const RevealContext = createContext<(part: View, words: string) => void>(noop);

/** The scrolling part of a screen or a sheet. */
export function Scroller({ children }: { children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const asking = useRef<{ top: number; words: string }[]>([]);

  const reveal = useCallback((part: View, words: string) => {
    if (!content.current) return;
    part.measureLayout(content.current, (_, top) => {
      asking.current.push({ top, words });
      requestAnimationFrame(() => {
        const first = minBy(asking.current.splice(0), (each) => each.top);
        if (!first) return;
        scroller.current?.scrollTo({ y: Math.max(0, first.top - space.xxl) });
        AccessibilityInfo.announceForAccessibility(first.words);
      });
    });
  }, []);

  return (
    // A keyboard can scroll only what takes the focus, and some screens hold nothing but words.
    <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
