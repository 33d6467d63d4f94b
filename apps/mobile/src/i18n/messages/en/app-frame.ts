export const appFrame = {
  tabs: { label: 'Main', scan: 'Scan', history: 'History', dining: 'Eating out', settings: 'Settings' },
  otherTab: {
    title: 'Open in another tab',
    message:
      'The app works in one tab at a time, to keep your history whole. Close the other tab and this one carries on.',
  },
  storage: {
    title: 'Your history could not be opened',
    cannotOpen: 'Nothing has been deleted. Free up some space or leave private browsing, then try again.',
    newerRelease: 'It was saved by a newer version of the app, and has not been changed. Update the app to open it.',
    continue: 'Scan without saving',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved scans are not affected. Check your connection, and try again.',
  },
  notFound: {
    title: 'There is no such page',
    message: 'The link may be old or mistyped.',
    action: 'Go to the scanner',
  },
} as const;
