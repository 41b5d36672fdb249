import type { customers as german } from '../de/customers';

export const customers: typeof german = {
  add: 'Add a customer',
  newTitle: 'New customer',
  editTitle: 'Edit customer',
  saved: 'Customer saved',
  name: 'Name',
  reference: 'Contact or reference',
  referencePlaceholder: 'Optional, e.g. order number',
  firstProject: 'First project',
  defaultProjectName: 'General',
  hoursIn: 'Hours in {{month}}',
  projects: 'Projects',
  addProject: 'Add project',
  newProjectTitle: 'New project',
  editProjectTitle: 'Edit project',
  projectName: 'Project name',
  projectSaved: 'Project saved',
  archive: 'Archive',
  archived: 'Archived',
  archivedDone: '“{{name}}” archived',
  archivedHint: 'Archived. You can restore it from the menu above.',
  restore: 'Restore',
  restored: '“{{name}}” restored',
  delete: {
    customerTitle: 'Delete this customer?',
    customerMessage: '“{{name}}” will be deleted with its projects and template.',
    projectTitle: 'Delete this project?',
    projectMessage: '“{{name}}” will be deleted.',
    done: '“{{name}}” deleted',
  },
  deleteBlocked: {
    title: "Can't delete",
    message:
      '“{{name}}” has entries or a running timer. Archiving hides it from the pickers and keeps its timesheets.',
    archivedMessage: '“{{name}}” has entries or a running timer, so it stays in the archive.',
  },
};
