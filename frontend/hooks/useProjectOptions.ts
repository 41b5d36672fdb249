import { formatAssignment, getAssignment, listActiveAssignments } from '@/domain/customers';

import { useAppData } from './useSession';

/** The active projects as picker options. `selectedId` stays among them even if it is archived. */
export function useProjectOptions(selectedId: string) {
  const source = useAppData();
  const assignments = listActiveAssignments(source);
  if (!assignments.some(({ project }) => project.id === selectedId)) {
    assignments.unshift(getAssignment(source, selectedId));
  }
  return assignments.map((assignment) => ({
    value: assignment.project.id,
    label: formatAssignment(assignment),
  }));
}
