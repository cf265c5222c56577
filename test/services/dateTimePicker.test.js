import {nativeDateTimePicker, resetNativeFakes} from '../support/native';
import {render, screen} from '@testing-library/react-native';
import {parseISO} from 'date-fns/parseISO';
import {Platform} from 'react-native';
import DateTimePicker from '~services/DateTimePicker';
import {
  confirmDatePicker,
  getIosDatePicker,
  pressControl,
} from '../support/app/interactions';
import {waitForIdle} from '../support/app/timers';

const VALUE = parseISO('2027-03-10T09:00:00');
const MINIMUM_DATE = parseISO('2027-01-04');

let onClose;

const buildPicker = props => (
  <DateTimePicker
    title="Due date"
    mode="date"
    value={VALUE}
    onClose={onClose}
    {...props}
  />
);

const renderPicker = async props => {
  render(buildPicker(props));
  await waitForIdle();
};

beforeEach(() => {
  jest.useFakeTimers();
  resetNativeFakes();
  onClose = jest.fn();
});

it.each(['date', 'time'])('closes with the picked %s', async mode => {
  await renderPicker({mode});

  await confirmDatePicker('2027-06-15T14:30:00');

  expect(onClose.mock.calls).toEqual([[parseISO('2027-06-15T14:30:00')]]);
});

if (Platform.OS === 'android') {
  describe('the system dialog', () => {
    it('opens at value with minimumDate', async () => {
      await renderPicker({minimumDate: MINIMUM_DATE});

      expect(nativeDateTimePicker.dialog.options).toMatchObject({
        value: VALUE.getTime(),
        minimumDate: MINIMUM_DATE.getTime(),
      });
    });

    it('is not reopened when onClose changes', async () => {
      await renderPicker();
      const {dialog} = nativeDateTimePicker;

      screen.rerender(buildPicker({onClose: jest.fn()}));
      await waitForIdle();

      expect(nativeDateTimePicker.dialog).toBe(dialog);
    });

    it('closes with no date on cancel', async () => {
      await renderPicker();

      nativeDateTimePicker.dialog.cancel();
      await waitForIdle();

      expect(onClose.mock.calls).toEqual([[]]);
    });

    it('closes with no date when it fails to open', async () => {
      nativeDateTimePicker.shouldFail = true;

      await renderPicker();

      expect(onClose.mock.calls).toEqual([[]]);
    });

    it.each(['date', 'time'])(
      'is dismissed on unmount in %s mode',
      async mode => {
        await renderPicker({mode});

        screen.unmount();

        expect(nativeDateTimePicker.dialog).toBeNull();
      },
    );
  });
} else {
  describe('the sheet', () => {
    it('opens at value with minimumDate', async () => {
      await renderPicker({minimumDate: MINIMUM_DATE});

      expect(getIosDatePicker().props).toMatchObject({
        date: VALUE.getTime(),
        minimumDate: MINIMUM_DATE.getTime(),
      });
    });

    it.each([
      ['date', 'inline'],
      ['time', 'spinner'],
    ])('shows %s mode in the %s style', async (mode, displayIOS) => {
      await renderPicker({mode});

      expect(getIosDatePicker().props).toMatchObject({mode, displayIOS});
    });

    it('closes with value when Done follows no change', async () => {
      await renderPicker();

      await pressControl('Done');

      expect(onClose.mock.calls).toEqual([[VALUE]]);
    });

    it('closes with no date on Close', async () => {
      await renderPicker();

      await pressControl('Close');

      expect(onClose.mock.calls).toEqual([[undefined]]);
    });
  });
}
