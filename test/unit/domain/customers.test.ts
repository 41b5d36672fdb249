import {
  addCustomer,
  deleteCustomer,
  deleteProject,
  editCustomer,
  listActiveAssignments,
  normalizeName,
  pickUnusedColor,
  updateCustomer,
  updateProject,
} from '@/domain/customers';
import { saveTemplate } from '@/domain/templates';
import { EMPTY_APP_DATA, type AppData } from '@/models/appData';
import {
  buildAppData,
  buildCustomer,
  buildEntry,
  buildMonthSheet,
  buildProject,
  buildSettings,
  buildTemplate,
  buildTimer,
  buildTwoCustomerData,
  CUSTOMER_ID,
  OTHER_CUSTOMER_ID,
  OTHER_PROJECT_ID,
  PROJECT_ID,
} from '@test/support/builders';

const data = buildTwoCustomerData();

function listPickerIds(current: AppData): string[] {
  return listActiveAssignments(current).map(({ project }) => project.id);
}

describe('editing', () => {
  it('gives a new customer a project in the default mode', () => {
    const emptyData = { ...EMPTY_APP_DATA, settings: buildSettings({ defaultMode: 'onsite' }) };
    const { projects } = addCustomer(emptyData, buildCustomer(), {
      id: PROJECT_ID,
      name: 'Kundenportal',
    });
    expect(projects).toEqual([buildProject({ defaultMode: 'onsite' })]);
  });

  it.each([' ', 'x'.repeat(81)])('rejects the name "%s"', (name) => {
    expect(() => updateCustomer(data, CUSTOMER_ID, { name })).toThrow(/name/);
  });

  it("recolours only the projects that had the customer's colour", () => {
    const projects = [buildProject(), buildProject({ id: OTHER_PROJECT_ID, color: '#111111' })];
    const edited = editCustomer(buildAppData({ projects }), CUSTOMER_ID, {
      name: 'Nordlicht',
      color: '#222222',
    });
    expect(edited.projects.map((project) => project.color)).toEqual(['#222222', '#111111']);
  });

  it('picks the first unused colour in any letter case', () => {
    expect(pickUnusedColor(['#AAAAAA', '#BBBBBB', '#CCCCCC'], [{ color: '#aaaaaa' }])).toBe(
      '#BBBBBB',
    );
  });

  it('normalizes letter case, spacing and composition of a name', () => {
    expect(normalizeName(' MU\u0308LLER  AG ')).toBe('müller ag');
  });
});

describe('the pickers', () => {
  it('sort by customer name', () => {
    expect(listPickerIds(data)).toEqual([OTHER_PROJECT_ID, PROJECT_ID]);
  });

  it('omit an archived customer', () => {
    expect(listPickerIds(updateCustomer(data, CUSTOMER_ID, { archived: true }))).toEqual([
      OTHER_PROJECT_ID,
    ]);
  });

  it('omit an archived project', () => {
    expect(listPickerIds(updateProject(data, PROJECT_ID, { archived: true }))).toEqual([
      OTHER_PROJECT_ID,
    ]);
  });

  it('offer a restored project again', () => {
    const archivedData = buildAppData({ projects: [buildProject({ archived: true })] });
    expect(listPickerIds(updateProject(archivedData, PROJECT_ID, { archived: false }))).toEqual([
      PROJECT_ID,
    ]);
  });
});

describe('deletion', () => {
  describe.each([
    ['entries', buildAppData({ timeEntries: [buildEntry()] })],
    ['a running timer', buildAppData({ runningTimer: buildTimer('2026-03-10T09:00') })],
  ])('with %s', (_name, usedData) => {
    it('is blocked for the customer', () => {
      expect(() => deleteCustomer(usedData, CUSTOMER_ID)).toThrow(/has entries or a running timer/);
    });

    it('is blocked for the project', () => {
      expect(() => deleteProject(usedData, PROJECT_ID)).toThrow(/has entries or a running timer/);
    });
  });

  it('removes an unused project', () => {
    expect(deleteProject(data, OTHER_PROJECT_ID).projects).toEqual([buildProject()]);
  });

  it("removes the customer's projects, template and sheets", () => {
    const customerId = OTHER_CUSTOMER_ID;
    const fullData = saveTemplate(
      { ...data, monthSheets: [buildMonthSheet({ customerId })] },
      buildTemplate({ customerId }),
    );
    expect(deleteCustomer(fullData, customerId)).toEqual(buildAppData());
  });
});
