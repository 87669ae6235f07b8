import { StorageError } from '@/storage/StorageError';
import {
  cancelNativeDismissal,
  describeOnPlatform,
  getNativeScreen,
  pressAndroidBack,
} from '@test/support/device';
import { buildShipment } from '@test/support/factories';
import type { MemoryStorage } from '@test/support/MemoryStorage';
import { renderApp } from '@test/support/renderApp';
import {
  getButton,
  getField,
  getRowNames,
  getTitle,
  getToastText,
} from '@test/support/screenQueries';
import {
  doublePress,
  fillFields,
  openEditForm,
  openNewForm,
  pressButton,
  toggleSwitch,
} from '@test/support/userActions';

const DISCARD_TITLE = 'Discard your changes?';

describe('a changed form', () => {
  let storage: MemoryStorage;

  beforeEach(async () => {
    ({ storage } = await renderApp());
    await openNewForm('Shipments');
    await fillFields({ Name: 'Li Wei' });
  });

  it('stays open with its input when the list is full', async () => {
    storage.failOperation('set', 'shipments', new StorageError('listFull', 'List is full'));

    await pressButton('Save');

    expect(getToastText()).toBe(
      'Not saved: this list is at its 32 MB limit. Delete old records first.',
    );
    expect(getField('Name')).toHaveDisplayValue('Li Wei');
  });

  it('saves one record on a second attempt after a failed write', async () => {
    storage.failOperation('set');
    await pressButton('Save');
    storage.restoreOperation('set');

    await pressButton('Save');

    expect(getRowNames()).toEqual(['Li Wei']);
  });

  it('still asks before discarding after a failed write', async () => {
    storage.failOperation('set');

    await pressButton('Save', 'Cancel');

    expect(getTitle()).toBe(DISCARD_TITLE);
  });

  it('cannot be closed while the write is pending', async () => {
    storage.delayOperation('set');

    await pressButton('Save', 'Cancel');

    expect(getTitle()).toBe('New shipment');
  });

  it('asks before the close button discards it', async () => {
    await pressButton('Close');

    expect(getTitle()).toBe(DISCARD_TITLE);
  });

  it('keeps its input on Keep editing', async () => {
    await pressButton('Cancel', 'Keep editing');

    expect(getField('Name')).toHaveDisplayValue('Li Wei');
  });

  it('closes one screen and stores nothing on a double tap on Discard', async () => {
    await pressButton('Cancel');

    await doublePress(getButton('Discard'));

    expect(getTitle()).toBe('Shipments');
    expect(storage.readJson('shipments')).toBeNull();
  });

  it('closes at once when the change has been undone', async () => {
    await fillFields({ Name: '' });

    await pressButton('Cancel');

    expect(getTitle()).toBe('Shipments');
  });

  describeOnPlatform('android', () => {
    it('asks before back discards it', async () => {
      await pressAndroidBack();

      expect(getTitle()).toBe(DISCARD_TITLE);
    });

    it('keeps its input when back dismisses the prompt', async () => {
      await pressAndroidBack();
      await pressAndroidBack();

      expect(getField('Name')).toHaveDisplayValue('Li Wei');
    });
  });

  describeOnPlatform('ios', () => {
    it('disables swipe-back', () => {
      expect(getNativeScreen()).toHaveProp('gestureEnabled', false);
    });

    it('asks when a native dismissal is blocked', async () => {
      await cancelNativeDismissal();

      expect(getTitle()).toBe(DISCARD_TITLE);
    });
  });
});

describe('an unchanged form', () => {
  beforeEach(async () => {
    await renderApp({ shipments: [buildShipment()] });
    await openEditForm('Shipments', 'Li Wei');
  });

  it.each(['Cancel', 'Close'])('closes one screen on a double tap on %s', async (name) => {
    await doublePress(getButton(name));

    expect(getTitle()).toBe('Shipment');
  });

  it.each(['Completed', 'Enter total manually'])('is changed by the %s switch', async (name) => {
    await toggleSwitch(name);
    await pressButton('Cancel');

    expect(getTitle()).toBe(DISCARD_TITLE);
  });
});
