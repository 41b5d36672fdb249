import type { AppData } from '@/models/appData';
import type { SheetKey } from '@/models/monthSheet';
import { signatureSchema } from '@/models/signature';

import { getLocalDate } from './calendar';
import { computeContentHash, getPrintableSignatures } from './signatures';
import { advanceSheetStatus, getMonthSheet, saveMonthSheet } from './status';
import type { Timesheet } from './timesheet';

export type Signer = 'freelancer' | 'customer';

interface DrawnSignature {
  signer: Signer;
  path: string;
  signerName: string;
}

/**
 * Stores a signature for the content of `shownTimesheet`, the sheet that the signer has seen.
 * The customer's signature moves the status to signed. An outdated signature is dropped.
 */
export function signSheet(
  data: AppData,
  shownTimesheet: Timesheet,
  { signer, path, signerName }: DrawnSignature,
  now: Date,
): AppData {
  const key: SheetKey = { customerId: shownTimesheet.customer.id, month: shownTimesheet.month };
  const sheet = getMonthSheet(data.monthSheets, key);
  const signatures = {
    ...getPrintableSignatures({ ...shownTimesheet, sheet }),
    [signer]: signatureSchema.parse({
      path,
      signerName,
      signedOn: getLocalDate(now),
      contentHash: computeContentHash(shownTimesheet),
    }),
  };
  const signedData = saveMonthSheet(data, {
    ...sheet,
    freelancerSignature: signatures.freelancer,
    customerSignature: signatures.customer,
  });
  return signer === 'customer' ? advanceSheetStatus(signedData, key, 'signed', now) : signedData;
}

export function removeSignature(data: AppData, key: SheetKey, signer: Signer): AppData {
  const field = signer === 'freelancer' ? 'freelancerSignature' : 'customerSignature';
  return saveMonthSheet(data, { ...getMonthSheet(data.monthSheets, key), [field]: undefined });
}
