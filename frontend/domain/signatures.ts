import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

import type { Signature } from '@/models/signature';

import type { Timesheet } from './timesheet';

/**
 * Hashes what a signer confirms: the parties, the header values, each day's cells and the totals.
 * Stored signatures hold this hash, so changing the serialized list invalidates all of them.
 */
export function computeContentHash(timesheet: Timesheet): string {
  const { customer, template, terms, totals } = timesheet;
  const content = [
    timesheet.month,
    [timesheet.freelancerName, timesheet.taxId, customer.name, customer.reference],
    timesheet.projectNames,
    [
      terms.roundingMinutes,
      terms.roundingMinutes > 0 && terms.roundingMode,
      terms.hoursPerPersonDay,
    ],
    template && [
      template.columns.map(({ key, label }) => [key, label]),
      template.headerFields,
      template.headerFieldBindings?.map(({ source, text }) => [source, text]),
    ],
    timesheet.rows.map(
      ({ work }) =>
        work && [
          work.start,
          work.end,
          work.breakMinutes,
          work.remote,
          work.onsite,
          work.description,
        ],
    ),
    [totals.remote, totals.onsite, totals.total],
  ];
  return bytesToHex(sha256(JSON.stringify(content)));
}

export interface PrintableSignatures {
  freelancer?: Signature;
  customer?: Signature;
  /** True if a stored signature belongs to earlier content and is therefore left out. */
  hasOutdatedSignature: boolean;
}

export function getPrintableSignatures(timesheet: Timesheet): PrintableSignatures {
  const { freelancerSignature, customerSignature } = timesheet.sheet;
  if (!freelancerSignature && !customerSignature) return { hasOutdatedSignature: false };

  const contentHash = computeContentHash(timesheet);
  const freelancer =
    freelancerSignature?.contentHash === contentHash ? freelancerSignature : undefined;
  const customer = customerSignature?.contentHash === contentHash ? customerSignature : undefined;
  return {
    freelancer,
    customer,
    hasOutdatedSignature: freelancer !== freelancerSignature || customer !== customerSignature,
  };
}
