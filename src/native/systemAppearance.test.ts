import { I18nManager } from 'react-native';
import { systemAppearance } from './systemAppearance';

it.each([
  ['forceRTL', true, 'ar'],
  ['forceRTL', false, 'en'],
  ['allowRTL', true, 'ar'],
  ['allowRTL', false, 'en'],
])('calls %s(%s) for the language %s', (methodName, expected, language) => {
  const method = jest.spyOn(I18nManager, methodName).mockImplementation();

  systemAppearance.setLanguage(language);

  expect(method).toHaveBeenLastCalledWith(expected);
});
