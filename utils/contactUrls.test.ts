import { createEmailUrl, createPhoneUrl } from './contactUrls';

it.each([
  ['(011) 555-0142', 'tel:0115550142'],
  ['+27 (0)11 555 0142', 'tel:+27115550142'],
])('dials "%s" as %s', (phoneNumber, expected) => {
  expect(createPhoneUrl(phoneNumber)).toBe(expected);
});

it('keeps an email address from adding URL parameters', () => {
  expect(createEmailUrl('office@example.com?bcc=x')).toBe('mailto:office@example.com%3Fbcc%3Dx');
});
