export const push = {
  kinds: {
    statement: 'Statements',
    notice: 'Notices',
    issue: 'Issue updates',
    reminder: 'Due reminders',
    sos: 'SOS updates',
  },
  settings: {
    title: 'Notifications',
    reminderDetail: '3 days before and on the day',
    sosDetail: "These can't be turned off",
    alwaysOn: 'Always on',
    unsynced: 'Saved on this phone. It takes effect once we can reach your estate.',
    saveFailed: "We couldn't save that on this phone. Free up some space and try again.",
  },
  permission: {
    askable: {
      title: 'Notifications are off',
      message: 'Turn them on to hear from your estate while the app is closed.',
      action: 'Turn on notifications',
    },
    blocked: {
      title: 'Your phone is blocking notifications',
      message: "You won't get any, even SOS updates, until you allow them for Gatehouse.",
      action: 'Open phone settings',
    },
  },
  banner: { dismiss: 'Dismiss notification', label: 'Notification: {{title}}. {{body}}' },
  propertyGone: 'That notification is for a property you no longer have access to.',
  propertySwitched: 'Switched to {{unitLabel}}',
  openFailed: "We couldn't open that notification. Check your connection.",
} as const;
