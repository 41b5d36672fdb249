import { useNavigation } from '@react-navigation/native';

import { ADD_BUTTON_CLEARANCE, AddButton } from '@/components/AddButton';
import { AddCustomerPrompt } from '@/components/customers/AddCustomerPrompt';
import { CustomerList } from '@/components/customers/CustomerList';
import { TabHeader } from '@/components/layouts/Header';
import { Screen, ScrollContent } from '@/components/layouts/Screen';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useAppData } from '@/hooks/useSession';

export function CustomersScreen() {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const hasCustomers = useAppData().customers.length > 0;
  const openCustomer = (customerId?: string) => navigation.navigate('CustomerEdit', { customerId });
  return (
    <Screen header={<TabHeader title={t('common.tabs.Customers')} />}>
      <ScrollContent bottomInset={ADD_BUTTON_CLEARANCE}>
        {hasCustomers ? <CustomerList onOpen={openCustomer} /> : <AddCustomerPrompt />}
      </ScrollContent>
      {hasCustomers && <AddButton label={t('customers.add')} onPress={openCustomer} />}
    </Screen>
  );
}
