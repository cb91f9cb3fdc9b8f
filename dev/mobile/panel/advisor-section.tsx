import { Section, SegmentedField, showError } from '@mileage/mobile/src/ui';
import { useQuery } from '@tanstack/react-query';
import { callDevServer } from '../dev-server';

const FAULTS = [
  { value: 'none', label: 'Works' },
  { value: 'slow', label: 'Hangs' },
  { value: 'broken', label: 'Fails' },
  { value: 'inventive', label: 'Invents' },
];

export function AdvisorSection() {
  const { data, refetch } = useQuery({
    queryKey: ['model'],
    queryFn: () => callDevServer<{ fault: string }>('/dev/model', {}),
  });
  return (
    <Section title="Advisor">
      <SegmentedField
        label="The stand-in for the model"
        hint="Set ADVISOR_MODEL_URL to use a real one."
        options={FAULTS}
        value={data?.fault}
        onChange={(fault) =>
          void callDevServer('/dev/model', { fault }).then(() => refetch(), showError)
        }
      />
    </Section>
  );
}
