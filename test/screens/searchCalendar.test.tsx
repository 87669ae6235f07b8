import { screen } from '@testing-library/react-native';

import { openCalendar, pickDay, pressCalendarTexts } from '@test/support/datePickers';
import { describeOnPlatform, pressAndroidBack } from '@test/support/device';
import { buildShipment } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';
import { getButton, getButtonLabels, getRowNames } from '@test/support/screenQueries';
import { pressButton, pressElement, pressOutsideDialog } from '@test/support/userActions';

function getRangeLabels(): string[] {
  return getButtonLabels(/^(From|To), /);
}

describe('the date range', () => {
  beforeEach(async () => {
    await renderApp({
      shipments: [
        buildShipment({ name: 'Before', time: new Date(2025, 5, 9, 23, 59, 59).toISOString() }),
        buildShipment({ name: 'First', time: new Date(2025, 5, 10).toISOString() }),
        buildShipment({ name: 'Last', time: new Date(2025, 5, 12, 23, 59, 59).toISOString() }),
        buildShipment({ name: 'After', time: new Date(2025, 5, 13).toISOString() }),
      ],
    });
    await pressButton('Search', 'Date');
  });

  it('includes the whole of both days', async () => {
    await pickDay('From', '10');
    await pickDay('To', '12');

    await pressButton('Search');

    expect(getRowNames()).toEqual(['Last', 'First']);
  });

  it('is open at the start when only To is chosen', async () => {
    await pickDay('To', '10');

    await pressButton('Search');

    expect(getRowNames()).toEqual(['First', 'Before']);
  });

  it('shows the swap when From is later than To', async () => {
    await pickDay('From', '12');
    await pickDay('To', '10');

    await pressButton('Search');

    expect(getRangeLabels()).toEqual(['From, Jun 10, 2025', 'To, Jun 12, 2025']);
  });

  it('reaches a month years back through the year and month choosers', async () => {
    await pickDay('From', '2025', '2019', 'Jun', 'Feb', '28');

    expect(getButton('From, Feb 28, 2019')).toBeOnTheScreen();
  });

  it('steps to the previous month', async () => {
    await openCalendar('From');

    await pressElement(screen.getByLabelText('Earlier'));
    await pressCalendarTexts('31');
    await pressButton('Done');

    expect(getButton('From, May 31, 2025')).toBeOnTheScreen();
  });

  it('clears one end with its clear button', async () => {
    await pickDay('From', '10');
    await pickDay('To', '12');

    await pressButton('Clear To');

    expect(getRangeLabels()).toEqual(['From, Jun 10, 2025', 'To, Any day']);
  });

  it('clears one end with Leave blank', async () => {
    await pickDay('From', '10');

    await openCalendar('From');
    await pressButton('Leave blank');

    expect(getRangeLabels()).toEqual(['From, Any day', 'To, Any day']);
  });

  async function expectDayKeptAfter(dismissDialog: () => Promise<void>): Promise<void> {
    await pickDay('From', '10');
    await openCalendar('From');
    await pressCalendarTexts('20');

    await dismissDialog();

    expect(getButton('From, Jun 10, 2025')).toBeOnTheScreen();
  }

  it('keeps its day on a tap outside the calendar', () => expectDayKeptAfter(pressOutsideDialog));

  describeOnPlatform('android', () => {
    it('keeps its day on back', () => expectDayKeptAfter(pressAndroidBack));
  });
});

test('the calendar is translated into Chinese', async () => {
  await renderApp({}, { deviceLanguage: 'zh' });

  await pressButton('搜索', '日期', /^开始日期, /);

  expect(screen.getByText('6月')).toBeOnTheScreen();
  expect(screen.getAllByText(/^[一二三四五六日]$/)).toHaveLength(7);
});
