import { sortByName } from '@/domain/collections';
import { listCustomerProjects } from '@/domain/customers';
import { useCurrentMonth } from '@/hooks/useClock';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useAppData } from '@/hooks/useSession';
import { useMonthTimesheets } from '@/hooks/useTimesheets';
import type { Customer } from '@/models/customer';

import { Section } from '../layouts/Section';
import { CustomerCard } from './CustomerCard';

export function CustomerList({ onOpen }: { onOpen: (customerId: string) => void }) {
  const { t, formatMonth } = useLocalizer();
  const customers = sortByName(useAppData().customers);
  const { projects } = useAppData();
  const month = useCurrentMonth();
  const timesheets = useMonthTimesheets(month);

  function renderCard(customer: Customer) {
    const { id } = customer;
    return (
      <CustomerCard
        key={id}
        customer={customer}
        projectNames={listCustomerProjects(projects, id)
          .filter(({ archived }) => !archived)
          .map(({ name }) => name)}
        monthHundredths={
          timesheets.find((timesheet) => timesheet.customer.id === id)?.totals.total ?? 0
        }
        onPress={() => onOpen(id)}
      />
    );
  }

  const groups = [
    {
      title: t('customers.hoursIn', { month: formatMonth(month) }),
      members: customers.filter(({ archived }) => !archived),
    },
    { title: t('customers.archived'), members: customers.filter(({ archived }) => archived) },
  ];
  return groups
    .filter(({ members }) => members.length > 0)
    .map(({ title, members }) => (
      <Section key={title} title={title}>
        {members.map(renderCard)}
      </Section>
    ));
}
