export const history = {
  title: 'History',
  edit: 'Edit',
  search: 'Search history',
  clearSearch: 'Clear the search',
  filter: { label: 'Filter by verdict', starred: 'Starred' },
  checking: 'Checking your scans…',
  empty: { title: 'No scans yet', message: 'What you scan is kept here, one tap away.', action: 'Scan' },
  noMatch: { title: 'No scans match', message: 'Try other words, or show everything.', action: 'Show all scans' },
  count_one: '{{count, number}} scan',
  count_other: '{{count, number}} scans',
  worsened: 'Verdict got worse',
  notSaved: 'Not saved',
  starScan: 'Star {{name}}',
  deleteScan: 'Delete {{name}}',
  deleted_one: '{{count, number}} scan deleted',
  deleted_other: '{{count, number}} scans deleted',
  undo: 'Undo',
  notices: {
    limit: {
      title: 'History is nearly full',
      message:
        'Past {{limit, number}} scans, the oldest unnamed ones are removed. Scans with your own name, notes or a star stay, and so do labels saved for a barcode.',
      dismiss: 'Understood',
    },
    backup: {
      title: 'Keep a copy of your scans',
      message: 'They are only on this device, so a backup is the one way to get them back.',
      dismiss: 'Not now',
    },
    backUp: 'Back up or export',
  },
} as const;
