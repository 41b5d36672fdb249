import { getAssignment, listActiveAssignments, type Assignment } from '@/domain/customers';

import { useTable } from './useSession';

export function formatAssignment({ project, customer }: Assignment): string {
  return `${project.name} · ${customer.name}`;
}

/** The active projects as picker options. `selectedId` stays among them even if it is archived. */
export function useProjectOptions(selectedId: string) {
  const source = { customers: useTable('customers'), projects: useTable('projects') };
  const assignments = listActiveAssignments(source);
  if (!assignments.some(({ project }) => project.id === selectedId)) {
    assignments.unshift(getAssignment(source, selectedId));
  }
  return assignments.map((assignment) => ({
    value: assignment.project.id,
    label: formatAssignment(assignment),
  }));
}
