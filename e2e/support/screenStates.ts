import type { ListName } from '@/lib/records';
import type { SearchFilter } from '@/lib/searchQuery';

import type { AppDriver } from './AppDriver';

type Step = (app: AppDriver) => Promise<unknown>;
type SelectText = (strings: AppDriver['strings']) => string | RegExp;

/** The preview scenario (or none, for empty storage) and the steps from Home to the state. */
type ScreenState = [scenario: string | undefined, ...steps: Step[]];

const tapButton =
  (selectName: SelectText): Step =>
  (app) =>
    app.tapButton(selectName(app.strings));
const selectSegment =
  (index: number): Step =>
  (app) =>
    app.page.getByRole('radio').nth(index).click();
const fillFields =
  (...values: string[]): Step =>
  async (app) => {
    for (const [index, value] of values.entries()) {
      await app.page.getByRole('textbox').nth(index).fill(value);
    }
  };
const openList =
  (listName: ListName): Step =>
  (app) =>
    app.getHomeCard(listName).click();
const openRow =
  (index: number): Step =>
  (app) =>
    app.getRows().nth(index).click();
const tapCalendarText =
  (text: string): Step =>
  (app) =>
    app.page.getByRole('dialog').getByText(text, { exact: true }).click();

const swipeRow: Step = (app) => app.swipeRowLeft(app.getRows().nth(1));
const longPressRow: Step = (app) => app.longPressRow(app.getRows().first());
const toggleOverride: Step = (app) => app.page.getByRole('switch').first().click();
const scrollToFirstSwitch: Step = (app) => app.page.getByRole('switch').first().hover();
const scrollToLastSwitch: Step = (app) => app.page.getByRole('switch').last().hover();
const scrollToNote: Step = (app) => app.page.getByText(app.strings.orders.note).hover();
const confirmDeleteAll: Step = (app) => app.confirmDeleteAll();
const waitForToast: Step = (app) => app.page.getByTestId('toast').waitFor();
const openMonthChooser: Step = (app) =>
  app.page.getByRole('dialog').getByRole('heading').last().click();
/** No tap can reach a row under a dialog, so this opens it directly. */
const openCoveredRow: Step = (app) =>
  app.page.getByTestId('record-row').nth(1).dispatchEvent('click');

const tapSave = tapButton((strings) => strings.actions.save);
const tapEdit = tapButton((strings) => strings.actions.edit);
const tapDelete = tapButton((strings) => strings.actions.delete);
const tapDone = tapButton((strings) => strings.actions.done);
const tapSearch = tapButton((strings) => strings.search.title);
const tapTime = tapButton((strings) => new RegExp(`^${strings.records.time}, `));
const tapFrom = tapButton((strings) => new RegExp(`^${strings.search.dateFrom}, `));
const tapTo = tapButton((strings) => new RegExp(`^${strings.search.dateTo}, `));
const tapDeleteAllData = tapButton((strings) => strings.settings.deleteAllData);
const tapCopyAddress = tapButton((strings) => strings.shipments.copyAddress);
const tapMarkCompleted = tapButton((strings) => strings.shipments.markAs.closed);
const openSettings = tapButton((strings) => strings.settings.title);

const openDetail = (listName: ListName, index = 0) => [openList(listName), openRow(index)];
const openForm = (listName: ListName) => [
  openList(listName),
  tapButton((strings) => strings[listName].add),
];
const openFilter = (filter: SearchFilter, scopeIndex = 0) => [
  tapSearch,
  selectSegment(scopeIndex),
  tapButton((strings) => strings.search.filters[filter]),
];

const fillShipment = fillFields('Li Wei', '138 0000 0000', '', '12.50', '4', '8');
const saveShipment = [...openForm('shipments'), fillShipment, tapSave];

function createListStates(listName: ListName): Record<string, ScreenState> {
  return {
    [`${listName}-list`]: ['sample', openList(listName)],
    [`${listName}-list-empty`]: [undefined, openList(listName)],
    [`${listName}-list-extreme`]: ['extreme', openList(listName)],
    [`${listName}-list-large`]: ['large', openList(listName)],
    [`${listName}-list-swiped`]: ['sample', openList(listName), swipeRow],
    [`${listName}-detail`]: ['sample', ...openDetail(listName)],
    [`${listName}-detail-extreme`]: ['extreme', ...openDetail(listName, 1)],
    [`${listName}-delete`]: ['sample', ...openDetail(listName), tapDelete],
    [`${listName}-delete-extreme`]: ['extreme', ...openDetail(listName, 1), tapDelete],
    [`${listName}-form`]: ['sample', ...openForm(listName)],
    [`${listName}-form-required`]: [undefined, ...openForm(listName), tapSave],
    [`${listName}-form-extreme`]: ['extreme', ...openDetail(listName), tapEdit],
  };
}

/** Every screen and state. The screenshots and the layout tests both cover this list. */
export const SCREEN_STATES: Record<string, ScreenState> = {
  home: ['sample'],
  'home-empty': [undefined],
  'home-loading': ['slow-read'],
  'home-extreme': ['extreme'],
  'home-large': ['large'],
  'home-invalid-records': ['corrupt'],
  'home-unreadable': ['unreadable'],
  'home-update-required': ['newer-version'],

  ...createListStates('shipments'),
  ...createListStates('purchases'),
  ...createListStates('texts'),
  'shipments-list-filter-empty': ['extreme', openList('shipments'), selectSegment(2)],
  'shipments-list-unreadable': ['unreadable', openList('shipments')],
  'texts-list-corrupt': ['unreadable', openList('texts')],
  'shipments-detail-overridden': ['sample', ...openDetail('shipments', 1), tapMarkCompleted],
  'shipments-detail-extreme-end': ['extreme', ...openDetail('shipments', 1), scrollToNote],
  'shipments-detail-missing': [
    'sample',
    openList('shipments'),
    swipeRow,
    tapDelete,
    openCoveredRow,
    tapDelete,
  ],

  'shipments-form-filled': ['sample', ...openForm('shipments'), fillShipment],
  'shipments-form-end': ['sample', ...openForm('shipments'), fillShipment, scrollToLastSwitch],
  'shipments-form-override': ['sample', ...openForm('shipments'), fillShipment, toggleOverride],
  'shipments-form-errors': [
    undefined,
    ...openForm('shipments'),
    fillFields('W'.repeat(51), 'call me', '', '2,480', '0', '12.345'),
    tapSave,
  ],
  'shipments-form-amount-errors': [
    undefined,
    ...openForm('shipments'),
    fillFields('Li Wei', '', '', '100000000', '1', 'abc'),
    tapSave,
  ],
  'shipments-form-total-error': [
    undefined,
    ...openForm('shipments'),
    fillFields('Li Wei', '', '', '99999999.99', '2'),
    scrollToFirstSwitch,
  ],
  'shipments-form-time': ['sample', ...openForm('shipments'), tapTime],
  'shipments-form-saving': ['slow-write', ...saveShipment],
  'shipments-form-discard': [
    'sample',
    ...openForm('shipments'),
    fillShipment,
    tapButton((strings) => strings.actions.cancel),
  ],
  'purchases-form-end': ['sample', ...openForm('purchases'), scrollToLastSwitch],
  'texts-form-too-long': [
    'sample',
    ...openForm('texts'),
    fillFields('T', '茶'.repeat(5001)),
    tapSave,
  ],

  search: ['sample', tapSearch],
  'search-value-missing': ['sample', ...openFilter('name')],
  'search-quantity': ['sample', ...openFilter('quantity'), fillFields('3', '10'), tapSearch],
  'search-quantity-error': ['sample', ...openFilter('quantity'), fillFields('10', '3')],
  'search-purchases': ['extreme', ...openFilter('name', 1), fillFields('w'), tapSearch],
  'search-texts': ['sample', ...openFilter('tag', 2), fillFields('tea'), tapSearch],
  'search-unreadable': ['unreadable', tapSearch],
  'search-calendar': ['sample', ...openFilter('date'), tapTo, tapCalendarText('8')],
  'search-calendar-months': ['sample', ...openFilter('date'), tapTo, openMonthChooser],
  'search-calendar-years': ['sample', ...openFilter('date'), tapTo, tapCalendarText('2027')],
  'search-no-results': [
    'sample',
    ...openFilter('date'),
    ...[tapFrom, tapCalendarText('20'), tapDone],
    ...[tapTo, tapCalendarText('28'), tapDone],
    tapSearch,
  ],

  settings: ['sample', openSettings],
  'settings-unreadable': ['unreadable', openSettings],
  'settings-delete-all': ['sample', openSettings, tapDeleteAllData, fillFields('DELE')],
  'settings-delete-all-ready': ['corrupt', openSettings, tapDeleteAllData, fillFields('DELETE')],
  crash: ['crash', ...openForm('shipments'), tapTime],

  'toast-saved': ['sample', ...saveShipment, waitForToast],
  'toast-save-failed': ['write-failure', ...saveShipment, waitForToast],
  'toast-list-full': ['list-full', ...saveShipment, waitForToast],
  'toast-update-required': ['newer-version', ...saveShipment, waitForToast],
  'toast-change-failed': [
    'write-failure',
    ...openDetail('shipments'),
    tapMarkCompleted,
    waitForToast,
  ],
  'toast-address-copied': ['sample', ...openDetail('shipments'), tapCopyAddress, waitForToast],
  'toast-text-copied': ['sample', openList('texts'), longPressRow, waitForToast],
  'toast-copy-failed': ['write-failure', openList('texts'), longPressRow, waitForToast],
  'toast-deleted': ['sample', ...openDetail('texts'), tapDelete, tapDelete, waitForToast],
  'toast-delete-failed': [
    'write-failure',
    ...openDetail('texts'),
    tapDelete,
    tapDelete,
    waitForToast,
  ],
  'toast-all-deleted': ['sample', openSettings, confirmDeleteAll, waitForToast],
  'toast-delete-all-failed': ['write-failure', openSettings, confirmDeleteAll, waitForToast],
};

export async function openScreenState(app: AppDriver, stateName: string) {
  const [scenario, ...steps] = SCREEN_STATES[stateName]!;
  await app.setFixedDay();
  await app.openApp(scenario);
  for (const runStep of steps) await runStep(app);
}
