import { useState } from 'react';
import { View } from 'react-native';

import { formatAssignment, type Assignment } from '@/domain/customers';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProjectOptions } from '@/hooks/useProjectOptions';
import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { Icon } from '../Icon';
import { ListRow } from '../lists/ListRow';
import { OptionPickerDialog } from '../modals/OptionPickerDialog';

interface ProjectSelectorProps {
  assignment: Assignment;
  onSelect: (projectId: string) => unknown;
}

export function ProjectSelector({ assignment, onSelect }: ProjectSelectorProps) {
  const { project, customer } = assignment;
  const styles = useStyles();
  const { t } = useLocalizer();
  const options = useProjectOptions(project.id);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('entries.fields.project');
  return (
    <View style={styles.selector}>
      <ListRow
        title={project.name}
        subtitle={customer.name}
        maxLineCount={1}
        dotColor={project.color}
        accessibilityLabel={`${title}, ${formatAssignment(assignment)}`}
        trailing={<Icon name="unfold-more-horizontal" color="onSurfaceVariant" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPickerDialog
          title={title}
          value={project.id}
          options={options}
          onSelect={onSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  selector: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    backgroundColor: palette.surfaceVariant,
  },
}));
