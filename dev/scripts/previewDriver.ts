import type { Page } from 'playwright-core';

type FilePayload = { name: string; mimeType: string; buffer: Buffer };

/** Operates the preview as a user would: by role and label. A name matches from its start. */
export function createPreviewDriver(page: Page) {
  function findControl(name: string, role: 'button' | 'tab' | 'radio' | 'switch' = 'button') {
    const pattern = new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
    // A dialog or a pushed screen comes after the screen that it covers.
    return page.getByRole(role, { name: pattern }).last();
  }
  const tap = (name: string, role?: Parameters<typeof findControl>[1]) =>
    findControl(name, role).click();

  return {
    page,
    findControl,
    tap,
    openTab: (name: string) => tap(name, 'tab'),
    fillField: (label: string, text: string) =>
      page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    waitForText: (text: string) => page.getByText(text).filter({ visible: true }).last().waitFor(),
    async chooseFile(buttonName: string, file: string | FilePayload) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(buttonName)]);
      await chooser.setFiles(file);
    },
  };
}

export type PreviewDriver = ReturnType<typeof createPreviewDriver>;
