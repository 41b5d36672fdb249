import type { AppData } from '@/models/appData';
import { customerSchema, type Customer } from '@/models/customer';
import { projectSchema, type Project } from '@/models/project';

import { getById, sortByName, upsertById } from './collections';

/** A project with its customer. */
export interface Assignment {
  project: Project;
  customer: Customer;
}

type AssignmentSource = Pick<AppData, 'customers' | 'projects'>;

/** The form of a name in which letter case, spacing and Unicode composition make no difference. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns the first of `palette` that the fewest of `items` use. */
export function pickUnusedColor(palette: readonly string[], items: { color: string }[]): string {
  const countUses = (color: string) =>
    items.filter((item) => item.color.toUpperCase() === color.toUpperCase()).length;
  return palette.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}

export function getAssignment(data: AssignmentSource, projectId: string): Assignment {
  const project = getById(data.projects, projectId);
  return { project, customer: getById(data.customers, project.customerId) };
}

export function formatAssignment({ project, customer }: Assignment): string {
  return `${project.name} · ${customer.name}`;
}

export function listCustomerProjects(projects: Project[], customerId: string): Project[] {
  return sortByName(projects.filter((project) => project.customerId === customerId));
}

/** Returns the projects that the pickers offer, by customer and name. */
export function listActiveAssignments(data: AssignmentSource): Assignment[] {
  return sortByName(data.customers.filter((customer) => !customer.archived)).flatMap((customer) =>
    listCustomerProjects(data.projects, customer.id)
      .filter((project) => !project.archived)
      .map((project) => ({ project, customer })),
  );
}

function saveCustomer(data: AppData, customer: Customer): AppData {
  return { ...data, customers: upsertById(data.customers, customerSchema.parse(customer)) };
}

export function updateCustomer(data: AppData, id: string, changes: Partial<Customer>): AppData {
  return saveCustomer(data, { ...getById(data.customers, id), ...changes });
}

export function saveProject(data: AppData, project: Project): AppData {
  return { ...data, projects: upsertById(data.projects, projectSchema.parse(project)) };
}

export function updateProject(data: AppData, id: string, changes: Partial<Project>): AppData {
  return saveProject(data, { ...getById(data.projects, id), ...changes });
}

/** Adds a customer with one project, so that tracking can start at once. */
export function addCustomer(
  data: AppData,
  customer: Customer,
  project: Pick<Project, 'id' | 'name'>,
): AppData {
  return saveProject(saveCustomer(data, customer), {
    ...project,
    customerId: customer.id,
    color: customer.color,
    defaultMode: data.settings.defaultMode,
    archived: false,
  });
}

/** Projects that have the customer's colour follow it to the new one. */
export function editCustomer(
  data: AppData,
  id: string,
  fields: Pick<Customer, 'name' | 'reference' | 'color'>,
): AppData {
  const previousColor = getById(data.customers, id).color;
  const projects = data.projects.map((project) =>
    project.customerId === id && project.color === previousColor
      ? { ...project, color: fields.color }
      : project,
  );
  return updateCustomer({ ...data, projects }, id, fields);
}

export function isProjectInUse(data: AppData, projectId: string): boolean {
  return (
    data.runningTimer?.projectId === projectId ||
    data.timeEntries.some((entry) => entry.projectId === projectId)
  );
}

export function isCustomerInUse(data: AppData, customerId: string): boolean {
  return data.projects.some(
    (project) => project.customerId === customerId && isProjectInUse(data, project.id),
  );
}

export function deleteProject(data: AppData, projectId: string): AppData {
  if (isProjectInUse(data, projectId)) {
    throw new Error(`Project ${projectId} has entries or a running timer`);
  }
  return { ...data, projects: data.projects.filter((project) => project.id !== projectId) };
}

/** Deletes the customer with its projects, template and sheets. */
export function deleteCustomer(data: AppData, customerId: string): AppData {
  if (isCustomerInUse(data, customerId)) {
    throw new Error(`Customer ${customerId} has entries or a running timer`);
  }
  const isOfOtherCustomer = (record: { customerId: string }) => record.customerId !== customerId;
  return {
    ...data,
    customers: data.customers.filter((customer) => customer.id !== customerId),
    projects: data.projects.filter(isOfOtherCustomer),
    templates: data.templates.filter(isOfOtherCustomer),
    monthSheets: data.monthSheets.filter(isOfOtherCustomer),
  };
}
