import { useNavigation } from '@react-navigation/native';

import { listCustomerProjects } from '@/domain/customers';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useAppData } from '@/hooks/useSession';

import { Section } from '../layouts/Section';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';

export function ProjectSection({ customerId }: { customerId: string }) {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const projects = listCustomerProjects(useAppData().projects, customerId);
  const activeFirst = [
    ...projects.filter(({ archived }) => !archived),
    ...projects.filter(({ archived }) => archived),
  ];
  return (
    <Section title={t('customers.projects')}>
      <ListCard>
        {activeFirst.map((project) => (
          <ListRow
            key={project.id}
            title={project.name}
            subtitle={
              project.archived ? t('customers.archived') : t(`common.modes.${project.defaultMode}`)
            }
            dotColor={project.color}
            hasChevron
            onPress={() =>
              navigation.navigate('ProjectEdit', { customerId, projectId: project.id })
            }
          />
        ))}
        <ListRow
          icon="plus"
          tint="primary"
          title={t('customers.addProject')}
          onPress={() => navigation.navigate('ProjectEdit', { customerId })}
        />
      </ListCard>
    </Section>
  );
}
