import { useNavigation } from '@react-navigation/native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useAppData } from '@/hooks/useSession';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** Shown wherever time cannot be recorded, because there is no customer or no active project. */
export function AddCustomerPrompt() {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const hasCustomers = useAppData().customers.length > 0;
  return (
    <EmptyState
      icon="briefcase-plus-outline"
      title={t(hasCustomers ? 'track.noProject.title' : 'track.firstRun.title')}
      message={t(hasCustomers ? 'track.noProject.message' : 'track.firstRun.message')}
    >
      <Button
        icon="plus"
        label={t('customers.add')}
        onPress={() => navigation.navigate('CustomerEdit', {})}
      />
    </EmptyState>
  );
}
