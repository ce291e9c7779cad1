export const properties = {
  name: '{{unit}} · {{estate}}',
  title: 'Your properties',
  heading: 'Which property?',
  hint: 'You can switch at any time from Home.',
  role: { owner: 'Owner', tenant: 'Tenant' },
  none: {
    title: 'No properties linked — contact your estate office',
    message: 'Once they link your home to this account, it appears here.',
    checkAgain: 'Check again',
    stillNone: 'Nothing is linked yet.',
    checkFailed: "We couldn't check. Try again when you're online.",
  },
  accessEnded: {
    title: 'Your access has ended',
    message:
      'You no longer have access to {{properties}}, so its details were removed from this phone. If this is a mistake, contact your estate office.',
    dismiss: 'OK',
  },
} as const;
