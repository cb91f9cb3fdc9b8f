import type { Language } from '@mileage/core/language';
import type { Keyring } from '../../keyring';
import type { Mailer } from '../../mail/mailer';
import { noticeAsHtml, noticeAsText, type Notice } from '../../mail/notice';
import { LIFETIME_MINUTES, linkPath, sealLinkToken, type Proof, type Purpose } from './links';
import { WORDING } from './wording';

export function sendAccountMail(
  { mailer, keyring, appUrl }: { mailer: Mailer; keyring: Keyring; appUrl: string },
  purpose: Purpose,
  language: Language,
  proof: Proof,
) {
  const { codeLabel, footnote, [purpose]: message } = WORDING[language];
  const token = sealLinkToken(keyring, purpose, proof);
  const notice: Notice = {
    ...message,
    language,
    action: { label: message.button, url: appUrl + linkPath({ purpose, token }) },
    code: purpose === 'sign-in' ? { label: codeLabel, value: proof.secret } : undefined,
    footnote: footnote(LIFETIME_MINUTES[purpose]),
  };
  return mailer.send({
    to: proof.email,
    subject: notice.title,
    text: noticeAsText(notice),
    html: noticeAsHtml(notice),
  });
}
