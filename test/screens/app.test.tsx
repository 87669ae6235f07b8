import { fireEvent, screen } from '@testing-library/react-native';

import { openTimePicker } from '@test/support/datePickers';
import { getAnnouncements, resumeApp, spyOnHaptics } from '@test/support/device';
import { buildShipment } from '@test/support/factories';
import type { MemoryStorage } from '@test/support/MemoryStorage';
import { renderApp } from '@test/support/renderApp';
import { getButton, getRow, getTitle, getToastText } from '@test/support/screenQueries';
import {
  advanceTime,
  doublePress,
  fillFields,
  fireRowAction,
  openDetail,
  openEditForm,
  performAction,
  pressButton,
} from '@test/support/userActions';

const shipment = buildShipment({ name: 'Li Wei', time: new Date(2025, 5, 18, 9).toISOString() });

describe('a double tap', () => {
  beforeEach(() => renderApp({ shipments: [shipment] }));

  it.each(['Shipments', 'Search', 'Settings'])('on %s opens one screen', async (name) => {
    await doublePress(getButton(name));

    await pressButton('Back');

    expect(getTitle()).toBe('Parcelbook');
  });

  it('on a row opens one detail screen', async () => {
    await pressButton('Shipments');
    await doublePress(getRow('Li Wei'));

    await pressButton('Back');

    expect(getTitle()).toBe('Shipments');
  });

  it('on Add opens one form', async () => {
    await pressButton('Shipments');
    await doublePress(getButton('Add shipment'));

    await pressButton('Close');

    expect(getTitle()).toBe('Shipments');
  });

  it('on Back closes one screen', async () => {
    await openDetail('Shipments', 'Li Wei');

    await doublePress(getButton('Back'));

    expect(getTitle()).toBe('Shipments');
  });
});

describe('after midnight', () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date(2025, 5, 18, 23, 59, 30));
    await renderApp({ shipments: [shipment] });
    await pressButton('Shipments');
  });

  it('Today becomes Yesterday when the app resumes', async () => {
    await resumeApp(new Date(2025, 5, 19, 8));

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it('Today becomes Yesterday while the app stays open', async () => {
    await advanceTime(60_000);

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });
});

describe('feedback', () => {
  let storage: MemoryStorage;

  beforeEach(async () => {
    ({ storage } = await renderApp({ shipments: [shipment] }));
    await openDetail('Shipments', 'Li Wei');
  });

  describe.each([
    { action: 'save', buttons: ['Edit', 'Save'], expectedMessage: 'Shipment saved' },
    { action: 'copy', buttons: ['Copy address block'], expectedMessage: 'Address copied' },
    { action: 'delete', buttons: ['Delete', 'Delete'], expectedMessage: 'Shipment deleted' },
  ])('on $action', ({ buttons, expectedMessage }) => {
    it('is a toast that is announced', async () => {
      await pressButton(...buttons);

      expect(getToastText()).toBe(expectedMessage);
      expect(getAnnouncements()).toEqual([expectedMessage]);
    });

    it('is one light haptic', async () => {
      const triggerHaptic = spyOnHaptics();

      await pressButton(...buttons);

      expect(triggerHaptic.mock.calls).toEqual([['light']]);
    });
  });

  it('on a failure is announced without a haptic', async () => {
    const triggerHaptic = spyOnHaptics();
    storage.failOperation('set');

    await pressButton('Mark completed');

    expect(getAnnouncements()).toEqual([expect.stringMatching(/^Could not save the change/)]);
    expect(triggerHaptic).not.toHaveBeenCalled();
  });

  it('disappears by itself', async () => {
    await pressButton('Copy address block');

    // The timeout, then the exit animation that the resulting render starts.
    await advanceTime(3000);
    await advanceTime(1000);

    expect(getToastText()).toBeNull();
  });
});

describe('a detail screen whose record is deleted from the list below it', () => {
  beforeEach(async () => {
    await renderApp({ shipments: [shipment] });
    await pressButton('Shipments');
    const row = getRow('Li Wei');
    await performAction(() => {
      fireRowAction(row, 'Delete');
      fireEvent.press(row);
    });
    await pressButton('Delete');
  });

  it('says that the record no longer exists', () => {
    expect(screen.getByText('This record no longer exists')).toBeOnTheScreen();
  });

  it('leads back to the list', async () => {
    await pressButton('Go back');

    expect(getTitle()).toBe('Shipments');
  });
});

describe('a render error', () => {
  let storage: MemoryStorage;

  function BrokenPicker(): never {
    throw new Error('BrokenPicker failed to render');
  }

  beforeEach(async () => {
    ({ storage } = await renderApp({ shipments: [shipment] }, { DateTimePicker: BrokenPicker }));
    await openEditForm('Shipments', 'Li Wei');
    await fillFields({ Name: 'Unsaved' });
    // React logs the error that the boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => undefined);
    await openTimePicker();
  });

  it('shows the crash screen', () => {
    expect(getTitle()).toBe('Something went wrong');
  });

  it('leaves the stored data alone', () => {
    expect([...storage.values]).toEqual([['shipments', JSON.stringify([shipment])]]);
  });

  it('leads back to Home with the records', async () => {
    await pressButton('Back to Home');

    expect(getButton(/^Shipments, 1,/)).toBeOnTheScreen();
  });
});
