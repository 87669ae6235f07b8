import {
  mockAndroidDateDialog,
  mockAndroidTimeDialog,
  openTimePicker,
  pickTime,
  turnIosWheels,
} from '@test/support/datePickers';
import { describeOnPlatform } from '@test/support/device';
import { buildShipment } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';
import { getButton, getTitle } from '@test/support/screenQueries';
import { fillFields, openEditForm, openNewForm, pressButton } from '@test/support/userActions';

describe('the time field', () => {
  const CURRENT_TIME_LABEL = 'Time, Wed, Jun 18, 2025 · 14:30';
  const PICKED_TIME = new Date(2024, 2, 5, 9, 15);

  async function openShipmentForm() {
    const app = await renderApp();
    await openNewForm('Shipments');
    return app;
  }

  it('starts at the current time', async () => {
    await openShipmentForm();

    expect(getButton(CURRENT_TIME_LABEL)).toBeOnTheScreen();
  });

  it('stores the picked day and time', async () => {
    const { storage } = await openShipmentForm();

    await fillFields({ Name: 'Li Wei' });
    await pickTime(PICKED_TIME);
    await pressButton('Save');

    expect(storage.readJson('shipments')).toMatchObject([{ time: PICKED_TIME.toISOString() }]);
  });

  it('is not changed by confirming the same minute', async () => {
    const time = new Date(2024, 2, 5, 9, 15, 42).toISOString();
    await renderApp({ shipments: [buildShipment({ time })] });
    await openEditForm('Shipments', 'Li Wei');

    await pickTime(PICKED_TIME);
    await pressButton('Cancel');

    expect(getTitle()).toBe('Shipment');
  });

  describeOnPlatform('ios', () => {
    it('keeps its value on Cancel', async () => {
      await openShipmentForm();

      await openTimePicker();
      await turnIosWheels(PICKED_TIME);
      await pressButton('Cancel');

      expect(getButton(CURRENT_TIME_LABEL)).toBeOnTheScreen();
    });
  });

  describeOnPlatform('android', () => {
    it('keeps its value when the date dialog is dismissed', async () => {
      await openShipmentForm();
      mockAndroidDateDialog('dismiss');

      await openTimePicker();

      expect(getButton(CURRENT_TIME_LABEL)).toBeOnTheScreen();
    });

    it('keeps its value when the time dialog is dismissed', async () => {
      await openShipmentForm();
      mockAndroidDateDialog(PICKED_TIME);
      mockAndroidTimeDialog('dismiss');

      await openTimePicker();

      expect(getButton(CURRENT_TIME_LABEL)).toBeOnTheScreen();
    });

    it('opens again after a dismissal', async () => {
      await openShipmentForm();
      mockAndroidDateDialog('dismiss');
      await openTimePicker();

      await pickTime(PICKED_TIME);

      expect(getButton('Time, Tue, Mar 5, 2024 · 09:15')).toBeOnTheScreen();
    });
  });
});
