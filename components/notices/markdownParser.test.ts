import { getPreviewText, isOpenableUrl } from './markdownParser';

it('previews Markdown as one line without markup, addresses or images', () => {
  const markdown =
    '![Map](https://example.com/a.png)\r\n\r\n**Water** is\r\noff.\n\n- See [the map](https://example.com)';

  expect(getPreviewText(markdown)).toBe('Water is off. See the map');
});

it.each(['https://example.com', 'HTTPS://example.com', 'mailto:office@example.com', 'tel:0115550100'])(
  'opens %s',
  (url) => expect(isOpenableUrl(url)).toBe(true),
);

it.each(['http://example.com', 'sms:123', 'intent://scan', 'app://open?next=https://example.com', '/relative'])(
  'does not open %s',
  (url) => expect(isOpenableUrl(url)).toBe(false),
);
