import type { backup as german } from '../de/backup';

export const backup: typeof german = {
  sectionTitle: 'Backup',
  toggle: 'iCloud backup',
  now: 'Back up now',
  restore: 'Restore from backup',
  never: 'No backup yet',
  lastToday: 'Last saved today, {{time}}',
  last: 'Last saved {{date}}, {{time}}',
  saved: 'Backup saved',
  failed: 'The backup failed.',
  failures: {
    notSignedIn: "You aren't signed in to iCloud, or iCloud Drive is off for Monatsblatt.",
    noSpace: "There isn't enough free storage.",
    timeout: "iCloud didn't download the file in time. Check your internet connection.",
    unknown: 'iCloud reported an error. Try again later.',
  },
  exportJson: 'Export all data (JSON)',
  importJson: 'Import JSON',
  unreadableFile: "The file couldn't be opened.",
  refusedTitle: 'Nothing was imported',
  unchanged: 'Your data is unchanged.',
  counts: {
    customers_one: '1 customer',
    customers_other: '{{text}} customers',
    entries_one: '1 entry',
    entries_other: '{{text}} entries',
  },
  replace: {
    title: 'Replace all data?',
    message:
      'As of {{date}}: {{fileCounts}}\nIn the app now: {{currentCounts}}\n\nWhat is in the app now is kept as a local snapshot.',
    confirm: 'Replace',
    done: 'Data restored',
  },
  list: {
    hint: 'Restoring replaces all data in the app. You see what a backup holds before that.',
    device: 'On this device',
    cloud: 'iCloud',
    loading: 'Looking for backups',
    reload: 'Look again',
    unavailable: 'iCloud is unavailable',
    noBackups: 'No backups found',
    noBackupsHint: 'After a reinstall, iCloud can take a few minutes.',
    noSnapshots: 'No local snapshot yet',
    noSnapshotsHint: 'The app makes one each day and before each import.',
    thisInstallation: 'From this installation',
    otherInstallation: 'From another installation ({{id}})',
    kinds: {
      daily: 'Daily snapshot',
      beforeImport: 'Before an import or restore',
    },
  },
  download: {
    title: 'Downloading the backup',
    message: 'This can take up to a minute.',
  },
  recovery: {
    header: 'Recovery',
    title: "Your data couldn't be loaded",
    restart:
      'Please restart the app first: swipe it up in the app switcher and open it again. That often brings everything back. Until then nothing is changed.',
    stillFailing: "Restarting didn't help",
    choose: 'Choose the data that you want to continue with.',
    startEmpty: 'Start again without data',
    startEmptyTitle: 'Start without data?',
    startEmptyMessage:
      'The unreadable data will be lost. Local snapshots and iCloud backups remain available in Settings.',
    startEmptyConfirm: 'Start again',
  },
  newerVersion: {
    title: 'Please update the app',
    message:
      'Your data comes from a newer version of Monatsblatt. It stays untouched and opens once you update from the App Store.',
  },
};
