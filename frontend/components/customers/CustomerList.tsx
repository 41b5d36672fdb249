import { sortByName } from '@/domain/collections';
import { listCustomerProjects } from '@/domain/customers';
import { useCurrentMonth } from '@/hooks/useClock';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTable } from '@/hooks/useSession';
import { useMonthTimesheets } from '@/hooks/useTimesheets';
import type { Customer } from '@/models/customer';

import { Section } from '../layouts/Section';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';

export function CustomerList({ onOpen }: { onOpen: (customerId: string) => void }) {
  const { t, formatHours, formatMonth } = useLocalizer();
  const customers = sortByName(useTable('customers'));
  const projects = useTable('projects');
  const month = useCurrentMonth();
  const timesheets = useMonthTimesheets(month);

  function renderRow({ id, name, color, archived }: Customer) {
    const hundredths = timesheets.find(({ customer }) => customer.id === id)?.totals.total;
    const count = listCustomerProjects(projects, id).filter((project) => !project.archived).length;
    const isHoursShown = !archived || hundredths !== undefined;
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={t('customers.projectCount', { count })}
        dotColor={color}
        value={isHoursShown ? formatHours(hundredths ?? 0) : undefined}
        hasChevron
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
        <ListCard>{members.map(renderRow)}</ListCard>
      </Section>
    ));
}
