import { createContext, type ReactNode } from 'react';
import { BAR_GROWTH, TextScaleContext, useTextScale } from './theme';

export const MostGrowthContext = createContext<number | undefined>(undefined);

/** Holds what never scrolls away. Its words grow little, or they would crowd the content out. */
export function Bar({ children }: { children: ReactNode }) {
  return (
    <MostGrowthContext value={BAR_GROWTH}>
      <TextScaleContext value={Math.min(useTextScale(), BAR_GROWTH)}>{children}</TextScaleContext>
    </MostGrowthContext>
  );
}
