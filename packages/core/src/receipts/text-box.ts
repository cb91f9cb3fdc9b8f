/** A run of text on an upright page, as an OCR model or a PDF gives it. Y grows downwards. */
export interface TextBox {
  text: string;
  /** The centre. */
  x: number;
  y: number;
  width: number;
  height: number;
  /** The slant of its baseline, in radians, clockwise. */
  angle: number;
  /** From 0 to 1. */
  confidence: number;
}
