import type { PrintedReceipt } from './samples';

const [WIDTH, MARGIN, LINE] = [640, 40, 44];

type Pen = Pick<CanvasRenderingContext2D, 'font' | 'textAlign' | 'fillRect' | 'fillText'>;

/** What a browser's canvas and Node's have in common. */
interface Paper {
  width: number;
  height: number;
  getContext(kind: '2d'): (Pen & { fillStyle: unknown }) | null;
}

/** Sizes the canvas, and prints the receipt on it as a till would. */
export function drawReceipt(paper: Paper, lines: PrintedReceipt, typeface: string) {
  paper.width = WIDTH;
  paper.height = (lines.length + 3) * LINE;
  const pen = paper.getContext('2d');
  if (!pen) throw new Error('This canvas can’t draw.');
  pen.fillStyle = '#fbf9f3';
  pen.fillRect(0, 0, paper.width, paper.height);
  pen.fillStyle = '#26262b';

  const write = (text: string, align: Pen['textAlign'], x: number, y: number) => {
    pen.textAlign = align;
    pen.fillText(text, x, y, WIDTH - 2 * MARGIN);
  };
  lines.forEach((line, index) => {
    const [label = '', amount] = line.split(' | ');
    const y = (index + 2) * LINE;
    pen.font = `${index === 0 ? 'bold 42px' : '26px'} ${typeface}`;
    if (amount === undefined) return write(label, 'center', WIDTH / 2, y);
    write(label, 'left', MARGIN, y);
    write(amount, 'right', WIDTH - MARGIN, y);
  });
}
