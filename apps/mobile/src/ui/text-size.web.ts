import { useSyncExternalStore } from 'react';

const USUAL_REM = 16;

/** In `rem`, which follows the browser's text size. */
export const scalable = (points: number, mostGrowth = 4) =>
  `min(${points / USUAL_REM}rem, ${points * mostGrowth}px)`;

function onResize(listener: () => void) {
  addEventListener('resize', listener);
  return () => removeEventListener('resize', listener);
}

const readScale = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;

export const useSystemTextScale = () => useSyncExternalStore(onResize, readScale);
