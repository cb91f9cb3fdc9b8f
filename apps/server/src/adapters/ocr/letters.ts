/** One symbol that the recognizer saw along a line. */
export interface Letter {
  symbol: string;
  step: number;
  chance: number;
  /** The best chance of a space between the letter before and this one. */
  spaceChance: number;
  dollarChance: number;
}

const MIN_CHANCE = 0.15;
const MIN_DOLLAR_CHANCE = 0.05;

/** The model has seen few dollar signs, and favours a 5. A true 5 leaves them next to no chance. */
function withDollarSign(letters: Letter[]): Letter[] {
  const at = letters
    .map(({ symbol }) => symbol)
    .join('')
    .search(/(?<![\d,$])5\d+\.\d\d$/);
  const five = letters[at];
  return five && five.dollarChance > MIN_DOLLAR_CHANCE
    ? letters.with(at, { ...five, symbol: '$' })
    : letters;
}

/**
 * Turns the recognizer's chances into letters. The weights also know thousands of Chinese
 * characters, which a smudge or a logo easily resembles, so only Latin symbols compete.
 */
export function letterDecoder(alphabet: string[]) {
  const latin = alphabet
    .map((symbol, index) => ({ index, symbol: symbol.normalize('NFKC') }))
    .filter(({ symbol }) => /^[!-~À-ÿ€£]$/.test(symbol));
  const dollar = alphabet.indexOf('$');

  return (chances: Float32Array): Letter[] => {
    const letters: Letter[] = [];
    let isOpen = false;
    let spaceChance = 0;
    for (let step = 0; step * alphabet.length < chances.length; step++) {
      const chanceOf = (index: number) => chances[step * alphabet.length + index] ?? 0;
      const space = chanceOf(alphabet.length - 1);
      let [symbol, chance] = ['', Math.max(chanceOf(0), space, MIN_CHANCE)];
      for (const rival of latin) {
        if (chanceOf(rival.index) > chance)
          [symbol, chance] = [rival.symbol, chanceOf(rival.index)];
      }
      // A symbol that lasts several steps is one letter. A blank stands between double letters.
      const open = isOpen ? letters.at(-1) : undefined;
      isOpen = symbol !== '';
      if (symbol && symbol !== open?.symbol) {
        letters.push({ symbol, step, chance, spaceChance, dollarChance: chanceOf(dollar) });
        spaceChance = 0;
        continue;
      }
      spaceChance = Math.max(spaceChance, space);
      if (open && symbol) open.chance = Math.max(open.chance, chance);
    }
    return withDollarSign(letters);
  };
}

export const mean = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0) / Math.max(values.length, 1);

const gapBefore = (letters: Letter[], index: number) =>
  (letters[index]?.step ?? 0) - (letters[index - 1]?.step ?? 0);

/** The steps from one letter of a word to the next. */
export const pitchOf = (letters: Letter[]) =>
  mean(
    letters.flatMap(({ spaceChance }, i) => (i && spaceChance < 0.2 ? gapBefore(letters, i) : [])),
  );

/** The model is shy of spaces, so a faint one counts where the letters also stand apart. */
export function spell(letters: Letter[]): string {
  const pitch = pitchOf(letters);
  return letters
    .map(({ symbol, spaceChance }, index) => {
      const gap = gapBefore(letters, index) / pitch;
      // A till gives every letter the same room, so a thin one seems to have a space beside it.
      const isThin = /^(?:[a-z][il]|[il][a-z])$/.test(`${letters[index - 1]?.symbol}${symbol}`);
      const isFaint = spaceChance > (isThin ? 0.2 : 0.03);
      const isSpaced = spaceChance > 0.5 || (isFaint && gap > 1.25) || gap > 2.2;
      return index && isSpaced ? ` ${symbol}` : symbol;
    })
    .join('');
}
