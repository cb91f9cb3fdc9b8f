const YES = /^(?:yes|y|true|oui|s[ií]|x|1|[✓✔])$/i;
const NO = /^(?:non?|n|false|0)$/i;

/** A yes, a no or a tick, whose meaning lies in its column's header. Null for anything else. */
export function readFlag(cell: string): boolean | null {
  if (YES.test(cell)) return true;
  return NO.test(cell) ? false : null;
}
