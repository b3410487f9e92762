import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildReminder } from '../buildReminder';
import { readStoredReminders } from '../createTestApp';
import { advanceTime, renderApp } from '../renderApp';
import { getListOutline } from './screenQueries';
import { pressControl, runRowAction } from './userActions';

const PARCEL = buildReminder({ text: 'Parcel', dueDate: '2027-01-06', dueTime: '09:00' });
const FORM = buildReminder({ text: 'Form', dueDate: '2027-01-07', dueTime: '18:00' });

describe('Delete', () => {
  async function renderWithParcelDeleted(otherReminders = []) {
    const app = await renderApp({ reminders: [PARCEL, ...otherReminders] });
    await runRowAction('Parcel', 'delete');
    return app;
  }

  it('removes the row', async () => {
    await renderWithParcelDeleted([FORM]);

    expect(getListOutline()).toEqual(['# Overdue', 'Form']);
  });

  it('is stored at once', async () => {
    const { storage } = await renderWithParcelDeleted();

    expect(readStoredReminders(storage)).toMatchObject([{ id: PARCEL.id, deleted: true }]);
  });

  it('is announced to a screen reader', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await renderWithParcelDeleted();

    expect(announce).toHaveBeenCalledWith('Reminder deleted');
  });

  it('check 8: is undone within 5 s by a newer version with the same id', async () => {
    const { storage } = await renderWithParcelDeleted();
    await advanceTime(4999);

    await pressControl('button', 'Undo');

    expect(getListOutline()).toEqual(['# Overdue', 'Parcel']);
    expect(readStoredReminders(storage)).toEqual([
      { ...PARCEL, updatedAt: '2027-01-08T10:00:04.999Z' },
    ]);
  });

  it('offers no Undo after 5 s', async () => {
    await renderWithParcelDeleted();

    await advanceTime(5000);

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  it('offers no second Undo', async () => {
    await renderWithParcelDeleted();

    await pressControl('button', 'Undo');

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  describe('4 s after another', () => {
    beforeEach(async () => {
      await renderWithParcelDeleted([FORM]);
      await advanceTime(4000);
      await runRowAction('Form', 'delete');
    });

    it('shares its toast', () => {
      expect(screen.getByText(/deleted/)).toHaveTextContent('2 reminders deleted');
    });

    it('can be undone together with it for another 5 s', async () => {
      await advanceTime(4999);

      await pressControl('button', 'Undo');

      expect(getListOutline()).toEqual(['# Overdue', 'Parcel', 'Form']);
    });
  });
});

describe('Move to today', () => {
  beforeEach(async () => {
    await renderApp({ reminders: [PARCEL, FORM] });
    await pressControl('button', 'Move to today');
  });

  it('moves every overdue row, the one whose time has passed as untimed', () => {
    expect(getListOutline()).toEqual(['# Today', 'Form', 'Parcel']);
  });

  it('counts the rows in its toast', () => {
    expect(screen.getByText('2 reminders moved to today')).toBeOnTheScreen();
  });

  it('is undone for every row', async () => {
    await pressControl('button', 'Undo');

    expect(getListOutline()).toEqual(['# Overdue', 'Parcel', 'Form']);
  });
});

describe('Tomorrow', () => {
  it.each(['2027-01-01', '2027-01-08', null])('moves a row with dueDate %s', async (dueDate) => {
    await renderApp({ reminders: [buildReminder({ text: 'Milk', dueDate })] });

    await runRowAction('Milk', 'tomorrow');

    expect(getListOutline()).toEqual(['# Tomorrow', 'Milk']);
  });

  it('keeps the time', async () => {
    const { storage } = await renderApp({ reminders: [PARCEL] });

    await runRowAction('Parcel', 'tomorrow');

    expect(readStoredReminders(storage)).toMatchObject([
      { dueDate: '2027-01-09', dueTime: '09:00' },
    ]);
  });

  it('is undone for a row that had no date', async () => {
    await renderApp({ reminders: [buildReminder({ text: 'Milk' })] });
    await runRowAction('Milk', 'tomorrow');

    await pressControl('button', 'Undo');

    expect(getListOutline()).toEqual(['# No date', 'Milk']);
  });
});
