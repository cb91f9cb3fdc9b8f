import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { ConfirmSheet } from './confirm';
import { ToastBar } from './toast';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Draws the toast and the open question. A native modal covers everything outside it, so the root
 * and each sheet hold one of these, and only the newest draws.
 */
export function Overlays() {
  const id = useId();
  const isTopmost = useLayers(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  if (!isTopmost) return null;
  return (
    <>
      <ToastBar />
      <ConfirmSheet />
    </>
  );
}
