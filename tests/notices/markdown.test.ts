import { screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { pressControl } from '../support/actions';
import { arrangeNotices, openNotice } from './noticeScenario';

async function openNoticeWithBody(bodyMarkdown: string) {
  await arrangeNotices({ title: 'Water off', bodyMarkdown });
  await openNotice('Water off');
}

afterEach(() => jest.restoreAllMocks());

it('opens a link in another app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openNoticeWithBody('See [the map](HTTPS://example.com/Map).');

  await pressControl('link', 'the map');

  expect(openUrl).toHaveBeenCalledWith('https://example.com/Map');
});

it('shows a link with another scheme as text with its address', async () => {
  await openNoticeWithBody('See [the map](http://example.com).');

  expect(screen.getByText('See the map (http://example.com).')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

it('shows the description of an image without loading it', async () => {
  await openNoticeWithBody('[![Site plan](https://example.com/plan.png)](https://example.com)');

  expect(screen.getByRole('link', { name: '[Picture: Site plan]' })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});

it('shows HTML as text', async () => {
  await openNoticeWithBody('<img src="plan.png"> <b>Bold</b>');

  expect(screen.getByText('<img src="plan.png"> <b>Bold</b>')).toBeOnTheScreen();
});

it('numbers an ordered list that is nested in a bullet list from its own start', async () => {
  await openNoticeWithBody('- Steps\n\n  3. Close the tap\n  4. Wait');

  expect(screen.getAllByText(/^(•|\d\.)$/).map(({ props }) => props.children)).toEqual(['•', '3.', '4.']);
});
