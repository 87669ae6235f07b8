import { screen } from '@testing-library/react-native';

import { buildSavedText } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';
import {
  getButton,
  getButtonLabels,
  getField,
  getFieldError,
  getRow,
  getRowLabels,
  getRowNames,
  getToastText,
} from '@test/support/screenQueries';
import {
  fillFields,
  fireRowAction,
  longPressRow,
  openDetail,
  openNewForm,
  performAction,
  pressAddButton,
  pressButton,
  swipeRow,
} from '@test/support/userActions';

const TAG_CHIP = /^\w+ \d+$/;

function buildTextAt(hour: number, tag: string, text: string) {
  return buildSavedText({ tag, text, time: new Date(2025, 5, 18, hour).toISOString() });
}

const TEXTS = [
  buildTextAt(12, 'Cups', 'Hand wash'),
  buildTextAt(9, 'Tea', 'Brew gently'),
  buildTextAt(11, 'tea', 'Keep dry'),
  buildTextAt(10, 'Tea', 'Spring harvest'),
];

describe('the saved-text list', () => {
  beforeEach(async () => {
    await renderApp({ texts: TEXTS });
    await pressButton('Saved texts');
  });

  it('has one chip for each tag, most used first, in the most-used spelling', () => {
    expect(getButtonLabels(TAG_CHIP)).toEqual(['All 4', 'Tea 3', 'Cups 1']);
  });

  it('groups the rows in chip order, newest first within a tag', () => {
    expect(getRowLabels()).toEqual([
      'tea, Keep dry, Today, 11:00',
      'Tea, Spring harvest, Today, 10:00',
      'Tea, Brew gently, Today, 09:00',
      'Cups, Hand wash, Today, 12:00',
    ]);
  });

  it('says how to copy', () => {
    expect(screen.getByText('4 texts · hold a row to copy')).toBeOnTheScreen();
  });

  it('shows only the rows of the selected tag', async () => {
    await pressButton('Tea 3');

    expect(getRowNames()).toEqual(['tea', 'Tea', 'Tea']);
  });

  it('returns to All when the selected tag loses its last text', async () => {
    await pressButton('Cups 1');

    await swipeRow('Hand wash');
    await pressButton('Delete', 'Delete');

    expect(getButton('All 3')).toBeSelected();
  });

  it.each([
    ['returns to All after a text is saved under another tag', 'Tea', 'All 5'],
    ['keeps the selected tag after a text is saved under it', 'cups', 'Cups 2'],
  ])('%s', async (_behavior, tag, expectedChip) => {
    await pressButton('Cups 1');

    await pressAddButton();
    await fillFields({ Tag: tag, Text: 'New text' });
    await pressButton('Save');

    expect(getButton(new RegExp(`^${expectedChip}$`, 'i'))).toBeSelected();
  });
});

describe('copying', () => {
  const text = '  Indented\n\nThird line\nFourth line\n';
  const texts = [buildSavedText({ tag: 'Tea', text })];

  it('preserves the indentation and blank lines of a typed text', async () => {
    const { clipboard } = await renderApp();
    await openNewForm('Saved texts');
    await fillFields({ Tag: 'Tea', Text: text });
    await pressButton('Save');

    await longPressRow('Tea');

    expect(clipboard.text).toBe(text);
  });

  it('is an accessibility action of the row', async () => {
    const { clipboard } = await renderApp({ texts });
    await pressButton('Saved texts');

    await performAction(() => fireRowAction(getRow('Tea'), 'Copy text'));

    expect(clipboard.text).toBe(text);
  });

  it('works from detail', async () => {
    const { clipboard } = await renderApp({ texts });
    await openDetail('Saved texts', 'Tea');

    await pressButton('Copy text');

    expect(clipboard.text).toBe(text);
  });

  it('of a selection is possible on detail', async () => {
    await renderApp({ texts });

    await openDetail('Saved texts', 'Tea');

    expect(screen.getByText(text)).toHaveProp('selectable', true);
  });

  it.each([
    ['resolves to false', () => Promise.resolve(false)],
    ['rejects', () => Promise.reject(new Error('Clipboard is unavailable'))],
  ])('shows an error when the clipboard %s', async (_failure, copyToClipboard) => {
    await renderApp({ texts }, { copyToClipboard });
    await pressButton('Saved texts');

    await longPressRow('Tea');

    expect(getToastText()).toBe('Could not copy. Please try again.');
  });
});

describe('the text form', () => {
  beforeEach(async () => {
    await renderApp({ texts: TEXTS });
    await openNewForm('Saved texts');
  });

  it('suggests each tag once, most used first', () => {
    expect(getButtonLabels(/^(tea|cups)$/i)).toEqual(['Tea', 'Cups']);
  });

  it('completes a partly typed tag from a suggestion', async () => {
    await fillFields({ Tag: 'cu' });

    await pressButton('Cups');

    expect(getField('Tag')).toHaveDisplayValue('Cups');
  });

  it('counts the characters as code points', async () => {
    await fillFields({ Text: '🍵茶a' });

    expect(screen.getByText('3 / 5,000')).toBeOnTheScreen();
  });

  it.each([
    ['only whitespace', ' \n ', 'Enter the text to save.'],
    ['5,001 characters', 'a'.repeat(5001), 'Too long: 5,001 characters. The limit is 5,000.'],
  ])('rejects a text of %s', async (_description, text, expectedError) => {
    await fillFields({ Tag: 'Tea', Text: text });
    await pressButton('Save');

    expect(getFieldError('Text')).toBe(expectedError);
  });
});
