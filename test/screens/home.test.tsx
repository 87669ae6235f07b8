import { screen } from '@testing-library/react-native';

import { buildPurchase, buildSavedText, buildShipment } from '@test/support/factories';
import { MemoryStorage } from '@test/support/MemoryStorage';
import { renderApp } from '@test/support/renderApp';
import { getButton } from '@test/support/screenQueries';
import { performAction } from '@test/support/userActions';

describe('Home', () => {
  it('shows a loading state without controls until the lists have been read', async () => {
    const storage = new MemoryStorage({ shipments: [buildShipment()] });
    const resumeRead = storage.delayOperation('get', 'shipments');

    await renderApp(storage);
    expect(screen.getByRole('progressbar', { name: 'Loading your records…' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toHaveLength(0);

    await performAction(resumeRead);
    expect(getButton(/^Shipments, 1,/)).toBeOnTheScreen();
  });

  it('shows the counts, the open counts and the open sums', async () => {
    await renderApp({
      shipments: [
        buildShipment({ unitPriceCents: 120_000 }),
        buildShipment({ unitPriceCents: 3450 }),
        buildShipment({ completed: true }),
      ],
      purchases: [buildPurchase({ totalCents: 999 }), buildPurchase({ received: true })],
      texts: [buildSavedText({ tag: 'Tea' })],
    });

    expect(getButton('Shipments, 3, 2 open, Open total 1,234.50')).toBeOnTheScreen();
    expect(getButton('Purchases, 2, 1 pending, Pending total 9.99')).toBeOnTheScreen();
    expect(getButton('Saved texts, 1, Tea')).toBeOnTheScreen();
  });
});
