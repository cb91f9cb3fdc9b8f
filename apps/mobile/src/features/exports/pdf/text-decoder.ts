import { TextDecoder } from '@exodus/bytes/encoding-browser.js';

// Expo's decoder reads only UTF-8, and pdfkit asks for other encodings as soon as it is imported.
// In a browser this is the built-in decoder, so nothing changes there.
globalThis.TextDecoder = TextDecoder;
