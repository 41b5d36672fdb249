import { useNavigation } from '@react-navigation/native';

import { useLocalizer } from '@/hooks/useLocalizer';

import { Button } from './Button';

/** The next action of a tab that has no hours to show. */
export function GoToTimerButton() {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  return (
    <Button
      variant="tonal"
      icon="timer-outline"
      label={t('entries.empty.action')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Track' })}
    />
  );
}
