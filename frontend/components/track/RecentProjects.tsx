import { formatAssignment, type Assignment } from '@/domain/customers';
import { useLocalizer } from '@/hooks/useLocalizer';

import { Icon } from '../Icon';
import { Section } from '../layouts/Section';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';

interface RecentProjectsProps {
  assignments: Assignment[];
  onStart: (assignment: Assignment) => unknown;
}

export function RecentProjects({ assignments, onStart }: RecentProjectsProps) {
  const { t } = useLocalizer();
  if (assignments.length === 0) return null;
  return (
    <Section title={t('track.recent')}>
      <ListCard>
        {assignments.map((assignment) => (
          <ListRow
            key={assignment.project.id}
            title={assignment.project.name}
            subtitle={assignment.customer.name}
            dotColor={assignment.project.color}
            accessibilityLabel={t('track.startProject', { project: formatAssignment(assignment) })}
            trailing={<Icon name="play-circle" size={34} />}
            onPress={() => onStart(assignment)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
