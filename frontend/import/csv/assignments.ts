/** Finds customers and projects by name, and creates those that do not exist. */
import { groupBy } from '@/domain/collections';
import { normalizeName, pickUnusedColor } from '@/domain/customers';
import type { AppData } from '@/models/appData';
import { customerSchema, type Customer } from '@/models/customer';
import { projectSchema, type Project } from '@/models/project';
import { CUSTOMER_COLORS } from '@/theme/palette';

/** Only this many recent records decide a colour, so that many new names take linear time. */
const COLOR_HISTORY_LENGTH = 50;

/** Of several records with one key, an active one wins over an archived one. */
function indexRecords<Item extends { archived: boolean }>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Item> {
  const index = new Map<string, Item>();
  for (const item of items) {
    const key = getKey(item);
    if (!index.has(key) || (index.get(key)?.archived && !item.archived)) index.set(key, item);
  }
  return index;
}

function getProjectKey(customerId: string, name: string): string {
  return customerId + normalizeName(name);
}

function collapseWhitespace(name: string): string {
  return name.replace(/\s+/g, ' ');
}

export function createAssignmentResolver(data: AppData, createId: () => string, now: Date) {
  const allCustomers = [...data.customers];
  const newProjects: Project[] = [];
  const projectsByCustomer = groupBy(data.projects, (project) => project.customerId);
  const customerIndex = indexRecords(data.customers, (customer) => normalizeName(customer.name));
  const projectIndex = indexRecords(data.projects, (project) =>
    getProjectKey(project.customerId, project.name),
  );

  function createCustomer(name: string): Customer {
    const customer = customerSchema.parse({
      id: createId(),
      name: collapseWhitespace(name),
      color: pickUnusedColor(CUSTOMER_COLORS, allCustomers.slice(-COLOR_HISTORY_LENGTH)),
      archived: false,
      createdAt: now.toISOString(),
    });
    allCustomers.push(customer);
    customerIndex.set(normalizeName(name), customer);
    return customer;
  }

  function createProject(customer: Customer, name: string): Project {
    const siblings = projectsByCustomer.get(customer.id)?.slice(-COLOR_HISTORY_LENGTH) ?? [];
    const project = projectSchema.parse({
      id: createId(),
      customerId: customer.id,
      name: collapseWhitespace(name),
      color: pickUnusedColor([customer.color, ...CUSTOMER_COLORS], siblings),
      defaultMode: data.settings.defaultMode,
      archived: false,
    });
    newProjects.push(project);
    projectsByCustomer.set(customer.id, [...siblings, project]);
    projectIndex.set(getProjectKey(customer.id, name), project);
    return project;
  }

  return {
    resolveCustomer: (name: string) =>
      customerIndex.get(normalizeName(name)) ?? createCustomer(name),
    resolveProject: (customer: Customer, name: string) =>
      projectIndex.get(getProjectKey(customer.id, name)) ?? createProject(customer, name),
    listNewCustomers: () => allCustomers.slice(data.customers.length),
    listNewProjects: () => newProjects,
  };
}
