import type { signing as german } from '../de/signing';

export const signing: typeof german = {
  sectionTitle: 'Signatures',
  sign: {
    freelancer: 'Sign it yourself',
    customer: 'Let the customer sign',
  },
  signatureOf: {
    freelancer: "Contractor's signature",
    customer: "Customer's signature",
  },
  signerName: 'Full name',
  pad: 'Signature pad',
  padHint: 'Sign in the box with a finger.',
  clear: 'Draw again',
  keep: 'Keep my signature',
  keepHint: 'It goes on a timesheet only when you tap.',
  apply: 'Sign',
  saved: 'Signed. The next PDF includes the signature.',
  outdated: 'The timesheet has changed and needs signing again.',
  errors: {
    empty: 'Please sign in the box.',
  },
  remove: {
    freelancer: 'Remove your signature',
    customer: "Remove the customer's signature",
    title: 'Remove the signature?',
    message: 'The PDF then shows an empty line again.',
    confirm: 'Remove',
    done: 'Signature removed',
  },
};
