import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Button } from '../../ui';

export function AdvisorButton() {
  const { t } = useLingui();
  return (
    <Button
      variant="quiet"
      icon={Sparkles}
      label={t`Ask AI`}
      onPress={() => router.navigate('/advisor')}
    />
  );
}
