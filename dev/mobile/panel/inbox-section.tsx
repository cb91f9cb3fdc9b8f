import { Button, Column, Rule, Section, Text } from '@mileage/mobile/src/ui';
import { useQuery } from '@tanstack/react-query';
import { type Mail, readInbox } from '../dev-server';

const MAILS_SHOWN = 5;

function MailPreview({ to, subject, text, link }: Mail) {
  return (
    <Column gap="xs">
      <Text variant="caption" tone="muted">
        To {to}
      </Text>
      <Text variant="label">{subject}</Text>
      <Text variant="small" selectable>
        {text.replace(link ?? '', '').replace(/\s+/g, ' ')}
      </Text>
      {link !== undefined && (
        <Button variant="secondary" label="Open its link" onPress={() => location.assign(link)} />
      )}
      <Rule />
    </Column>
  );
}

export function InboxSection() {
  const { data: mails = [] } = useQuery({
    queryKey: ['inbox'],
    queryFn: readInbox,
    refetchInterval: 2000,
  });
  return (
    <Section title="Inbox" gap="md">
      {mails.length === 0 && (
        <Text variant="small" tone="muted">
          Mail that the server sends arrives here.
        </Text>
      )}
      {mails.slice(0, MAILS_SHOWN).map((mail) => (
        <MailPreview key={`${mail.at} ${mail.to} ${mail.subject}`} {...mail} />
      ))}
    </Section>
  );
}
