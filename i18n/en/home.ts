export const home = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  greetingWithName: '{{greeting}}, {{name}}',
  switchProperty: '{{property}}. Switch property',
  nextDue: 'Next due · {{distance}}',
  nextDueLabel: 'Next due',
  nothingComingUp: 'Nothing coming up',
  openFinances: 'Opens Finances',
  otherOverdue: '{{unit}} has {{amount}} overdue.',
} as const;
