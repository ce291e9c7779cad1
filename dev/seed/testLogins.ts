export const TEST_PASSWORD = 'gatehouse-demo';

export const TEST_RESIDENTS = {
  twoProperties: { fullName: 'Thandi Mokoena', email: 'thandi@example.com', note: 'two properties, one in arrears' },
  oneProperty: { fullName: 'Pieter van Wyk', email: 'pieter@example.com', note: 'one property, paid up' },
  noProperties: { fullName: 'Amara Okafor', email: 'amara@example.com', note: 'no properties' },
};

export function formatTestLogins(): string {
  const lines = Object.values(TEST_RESIDENTS).map(({ email, note }) => `  ${email.padEnd(22)}${note}`);
  return ['', `Test logins (password: ${TEST_PASSWORD})`, ...lines, ''].join('\n');
}
