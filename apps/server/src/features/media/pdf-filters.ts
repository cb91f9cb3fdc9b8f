import { promisify } from 'node:util';
import { constants, deflate, inflate } from 'node:zlib';

/** An encoding that a PDF puts on a stream. Each marks its own end, so padding may follow it. */
export interface Filter {
  /** Damaged data gives nothing of use, and no error. */
  decode: (data: Buffer, maxBytes: number) => Promise<Buffer> | Buffer;
  encode: (data: Buffer) => Promise<Buffer> | Buffer;
}

const flate: Filter = {
  decode: (data, maxOutputLength) =>
    promisify(inflate)(data, { maxOutputLength }).catch(() => Buffer.alloc(0)),
  encode: (data) => promisify(deflate)(data, { level: constants.Z_BEST_COMPRESSION }),
};

const asciiHex: Filter = {
  decode: (data) => Buffer.from(data.toString('latin1').replace(/\s/g, ''), 'hex'),
  encode: (data) => Buffer.from(`${data.toString('hex')}>`),
};

/** Four bytes are five digits from `!` to `u`, or `z` if all are zero. The last group is cut short. */
const ascii85: Filter = {
  decode(data) {
    const text = data.toString('latin1').replace(/^\s*<~|~[^]*|\s/g, '');
    const digits = text.replaceAll('z', '!!!!!');
    const groups = Math.ceil(digits.length / 5);
    const bytes = Buffer.alloc(groups * 4);
    for (let group = 0; group < groups; group++) {
      let word = 0;
      for (let at = group * 5; at < group * 5 + 5; at++) {
        word = word * 85 + (at < digits.length ? digits.charCodeAt(at) - 33 : 84);
      }
      bytes.writeUInt32BE(word >>> 0, group * 4);
    }
    return bytes.subarray(0, digits.length - groups);
  },
  encode(data) {
    const padded = Buffer.concat([data, Buffer.alloc(3)]);
    const text = Buffer.alloc(Math.ceil(data.length / 4) * 5 + 2);
    let end = 0;
    for (let at = 0; at < data.length; at += 4) {
      const [word, size] = [padded.readUInt32BE(at), Math.min(4, data.length - at)];
      for (let place = 0; place < 5; place++) {
        text[end + place] = (Math.floor(word / 85 ** (4 - place)) % 85) + 33;
      }
      end += word === 0 && size === 4 ? text.write('z', end) : size + 1;
    }
    return text.subarray(0, end + text.write('~>', end));
  },
};

export const PDF_FILTERS = new Map([
  ['FlateDecode', flate],
  ['ASCIIHexDecode', asciiHex],
  ['ASCII85Decode', ascii85],
]);
