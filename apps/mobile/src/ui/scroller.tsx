import { noop } from 'es-toolkit';
import { createContext, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { space } from './theme';

/** Scrolls a part into view. Of several that ask at once, the topmost is shown. */
export const RevealContext = createContext<(part: View) => void>(noop);

/** The scrolling part of a screen or a sheet. */
export function Scroller({ children }: { children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const tops = useRef<number[]>([]);

  const reveal = useCallback((part: View) => {
    if (!content.current) return;
    part.measureLayout(content.current, (_, top) => {
      if (tops.current.push(top) > 1) return;
      requestAnimationFrame(() => {
        const y = Math.max(0, Math.min(...tops.current.splice(0)) - space.xxl);
        scroller.current?.scrollTo({ y });
      });
    });
  }, []);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
