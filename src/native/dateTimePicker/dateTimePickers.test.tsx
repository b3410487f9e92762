import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createTestApp } from '../../../test/createTestApp';
import { AppearanceProvider } from '../../components/AppearanceProvider';
import { PlatformContext } from '../../hooks/usePlatform';
import { getColors } from '../../theme/colors';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

async function renderPicker(Picker, { mode = 'time', value = '18:30', ...appOptions } = {}) {
  const { store, services } = await createTestApp(appOptions);
  const props = { mode, value, onChange: jest.fn(), onClose: jest.fn() };
  const Providers = ({ children }) => (
    <Provider store={store}>
      <PlatformContext value={services}>
        <AppearanceProvider>{children}</AppearanceProvider>
      </PlatformContext>
    </Provider>
  );
  render(<Picker {...props} />, { wrapper: Providers });
  return props;
}

const getIosProps = () => NativeDateTimePicker.mock.lastCall[0];
const getAndroidProps = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
});

describe.each([
  ['iOS', IosDateTimePicker, getIosProps],
  ['Android', AndroidDateTimePicker, getAndroidProps],
])('the value on %s', (_system, Picker, getNativeProps) => {
  it.each([
    ['date', '2027-07-20', 'Pacific/Kiritimati', '2027-07-19T22:00Z'],
    ['date', '2027-07-20', 'America/New_York', '2027-07-20T16:00Z'],
    ['time', '02:30', 'Europe/Berlin', '2020-01-15T01:30Z'],
  ])('shows the %s %s in %s', async (mode, value, timeZone, instant) => {
    await renderPicker(Picker, { mode, value, timeZone });

    expect(getNativeProps()).toMatchObject({
      mode,
      timeZoneName: timeZone,
      value: new Date(instant),
    });
  });

  it.each([
    ['date', '2027-07-21', 'Pacific/Kiritimati', '2027-07-20T22:00Z'],
    ['time', '00:30', 'Asia/Tokyo', '2020-01-14T15:30Z'],
  ])('reports the %s %s in %s', async (mode, expected, timeZone, instant) => {
    const value = mode === 'date' ? '2027-01-08' : '09:00';
    const { onChange } = await renderPicker(Picker, { mode, value, timeZone });

    getNativeProps().onValueChange({}, new Date(instant));

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

describe('IosDateTimePicker', () => {
  it("uses the app's colors", async () => {
    await renderPicker(IosDateTimePicker, { settings: { theme: 'dark', accent: 'blue' } });

    expect(getIosProps()).toMatchObject({
      themeVariant: 'dark',
      accentColor: getColors('dark', 'blue').accentStrong,
    });
  });

  it.each([
    ['de@hours=h12;numbers=latn', { language: 'de', clock: '12h' }],
    ['ar@hours=h23;numbers=latn', { language: 'ar', clock: '24h' }],
  ])('uses the locale %s for %j', async (expected, settings) => {
    await renderPicker(IosDateTimePicker, { settings });

    expect(getIosProps().locale).toBe(expected);
  });
});

describe('AndroidDateTimePicker', () => {
  it.each([
    [true, '24h'],
    [false, '12h'],
  ])('sets is24Hour to %s for the %s clock', async (expected, clock) => {
    await renderPicker(AndroidDateTimePicker, { settings: { clock } });

    expect(getAndroidProps().is24Hour).toBe(expected);
  });

  it('opens no second dialog when it renders again', async () => {
    const props = await renderPicker(AndroidDateTimePicker);

    screen.rerender(<AndroidDateTimePicker {...props} value="19:00" onClose={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it.each(['onValueChange', 'onDismiss', 'onError'])('closes after %s', async (callbackName) => {
    const { onClose } = await renderPicker(AndroidDateTimePicker);

    getAndroidProps()[callbackName]({}, new Date());

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog when it unmounts', async () => {
    await renderPicker(AndroidDateTimePicker);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
