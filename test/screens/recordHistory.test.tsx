import { screen } from '@testing-library/react-native';

import { buildSavedText } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';
import { openDetail } from '@test/support/userActions';

describe('the history line of a detail screen', () => {
  const createdAt = new Date(2024, 2, 5, 9, 15).toISOString();

  it.each([
    [createdAt, 'Created Mar 5, 2024, 09:15'],
    [
      new Date(2025, 5, 18, 8, 0).toISOString(),
      'Created Mar 5, 2024, 09:15 · Updated Jun 18, 08:00',
    ],
  ])('shows an update at %s as %j', async (updatedAt, expectedText) => {
    await renderApp({ texts: [buildSavedText({ tag: 'Tea', createdAt, updatedAt })] });

    await openDetail('Saved texts', 'Tea');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
