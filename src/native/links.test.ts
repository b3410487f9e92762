import { Linking } from 'react-native';
import { flushPromises } from '../../test/createTestApp';
import { links } from './links';

const ADD_LINK = 'jotbell://add?text=Milk';

async function subscribe(initialUrl) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const urls = [];
  links.onIncomingUrl((url) => urls.push(url));
  await flushPromises();
  return urls;
}

it('reports the initial URL', async () => {
  expect(await subscribe(ADD_LINK)).toEqual([ADD_LINK]);
});

it('reports nothing for a launch without a URL', async () => {
  expect(await subscribe(null)).toEqual([]);
});

it('reports the same URL each time that it is opened', async () => {
  const urls = await subscribe(null);
  const [, listener] = Linking.addEventListener.mock.lastCall;

  listener({ url: ADD_LINK });
  listener({ url: ADD_LINK });

  expect(urls).toEqual([ADD_LINK, ADD_LINK]);
});
