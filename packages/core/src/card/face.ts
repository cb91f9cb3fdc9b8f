import { compact } from 'es-toolkit';

/** The part of flexbox that React Native and CSS lay out alike. Numbers are points. */
export interface BoxStyle {
  flexDirection?: 'row';
  alignItems?: 'flex-start' | 'center' | 'flex-end';
  justifyContent?: 'center' | 'space-between';
  /** Takes the width that its siblings in a row leave. */
  flex?: 1;
  flexGrow?: 1;
  gap?: number;
  padding?: number;
  paddingTop?: number;
  paddingBottom?: number;
  width?: number;
  height?: number;
  minHeight?: number;
  backgroundColor?: string;
  borderColor?: string;
  borderWidth?: number;
  borderRadius?: number;
}

/** There is one weight of type, because a second would take the public page past its size. */
export interface WordsStyle {
  color: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textAlign?: 'center' | 'right';
  textTransform?: 'uppercase';
}

interface Ornament {
  /** Where it lies in its box, under the parts that follow it. It stretches to fill that place. */
  place: { top?: 0; bottom?: 0; right: 0; left?: 0; width?: number; height: number };
  viewBox: string;
  shapes: { path: string; fill: string }[];
}

/**
 * A card's face as plain data. The app draws it with views and the server with HTML, so the
 * preview and the public page can't drift apart.
 */
export type FacePart =
  | { kind: 'box'; style: BoxStyle; parts: FacePart[] }
  | { kind: 'words'; style: WordsStyle; text: string; isHeading?: boolean }
  | { kind: 'logo'; style: { width: number; height: number; borderRadius: number }; uri: string }
  | ({ kind: 'ornament' } & Ornament);

export interface Logo {
  uri: string;
  /** Its width over its height. */
  aspect: number;
}

/** Marks where a line may break, inside an address that has no spaces. */
export const MAY_BREAK = '\u200b';

export const FACE = { maxWidth: 400, radius: 14 };

export const box = (style: BoxStyle, ...parts: (FacePart | null)[]): FacePart => ({
  kind: 'box',
  style,
  parts: compact(parts),
});

export const words = (text: string | null, style: WordsStyle): FacePart | null =>
  text ? { kind: 'words', style, text } : null;

export const ornament = (drawing: Ornament): FacePart => ({ kind: 'ornament', ...drawing });
