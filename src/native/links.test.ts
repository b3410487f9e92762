import { Linking } from 'react-native';
import { links } from './links';

const ADD_LINK = 'jotbell://add?text=Milk';

it('reports the same URL each time that it is opened', () => {
  const urls = [];
  links.onIncomingUrl((url) => urls.push(url));
  const [, listener] = Linking.addEventListener.mock.lastCall;

  listener({ url: ADD_LINK });
  listener({ url: ADD_LINK });

  expect(urls).toEqual([ADD_LINK, ADD_LINK]);
});
