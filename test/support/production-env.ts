import { randomBytes } from 'node:crypto';
import { tmpdir } from 'node:os';

/** Each setting that the production server can't start without. */
export const PRODUCTION_ENV = {
  DATABASE_URL: 'postgres://localhost/books',
  PUBLIC_URL: 'https://books.example.test',
  SESSION_SECRET: randomBytes(32).toString('base64'),
  ENCRYPTION_KEYS: randomBytes(32).toString('base64'),
  SMTP_URL: 'smtp://localhost',
  MEDIA_FOLDER: tmpdir(),
  MAIL_FROM: 'Mileage Bookkeeping <hello@example.test>',
};
