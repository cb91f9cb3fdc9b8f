import type { Language } from '@mileage/core/language';
import type { Keyring } from '../../keyring';
import type { Mailer } from '../../mail/mailer';
import { noticeAsHtml, noticeAsText, type Notice } from '../../mail/notice';
import { LIFETIME_MINUTES, linkPath, sealLinkToken, type Proof, type Purpose } from './links';
import { WORDING } from './wording';

interface Sender {
  mailer: Mailer;
  keyring: Keyring;
  appUrl: string;
}

export function sendLinkMail(
  { mailer, keyring, appUrl }: Sender,
  purpose: Purpose,
  proof: Proof,
  { button, ...words }: Omit<Notice, 'action'> & { button: string },
) {
  const token = sealLinkToken(keyring, purpose, proof);
  const notice = {
    ...words,
    action: { label: button, url: appUrl + linkPath({ purpose, token }) },
  };
  return mailer.send({
    to: proof.email,
    subject: notice.title,
    text: noticeAsText(notice),
    html: noticeAsHtml(notice),
  });
}

export function sendAccountMail(
  sender: Sender,
  purpose: Purpose,
  language: Language,
  proof: Proof,
) {
  const { codeLabel, footnote, [purpose]: message } = WORDING[language];
  return sendLinkMail(sender, purpose, proof, {
    ...message,
    language,
    code: purpose === 'sign-in' ? { label: codeLabel, value: proof.secret } : undefined,
    footnote: footnote(LIFETIME_MINUTES[purpose]),
  });
}
