import { screen } from '@testing-library/react-native';

import { buildShipment } from '@test/support/factories';
import { renderApp } from '@test/support/renderApp';
import { getRadio, getTitle, getToastText } from '@test/support/screenQueries';
import { pressButton, selectRadio } from '@test/support/userActions';

describe('the language', () => {
  it('follows the device on first launch', async () => {
    await renderApp({}, { deviceLanguage: 'zh' });

    expect(getTitle()).toBe('货账本');
  });

  it('changes the texts and dates of screens that are already open', async () => {
    await renderApp();
    await pressButton('Settings');

    await selectRadio('中文');
    await pressButton('返回');

    expect(getTitle()).toBe('货账本');
    expect(screen.getByText('6月18日 星期三')).toBeOnTheScreen();
  });

  it('is kept after a restart', async () => {
    const { restartApp } = await renderApp({}, { deviceLanguage: 'zh' });
    await pressButton('设置');
    await selectRadio('English');

    await restartApp();

    expect(getTitle()).toBe('Parcelbook');
  });

  it('stays and shows an error when it cannot be stored', async () => {
    const { storage } = await renderApp();
    storage.failOperation('set');
    await pressButton('Settings');

    await selectRadio('中文');

    expect(getRadio('English')).toBeChecked();
    expect(getToastText()).toBe('Could not save the change. Your phone may be out of space.');
  });

  it('applies to validation errors', async () => {
    await renderApp({ shipments: [buildShipment()] }, { deviceLanguage: 'zh' });

    await pressButton('出货', '新增出货', '保存');

    expect(screen.getByRole('alert')).toHaveTextContent('请填写买家姓名。');
  });
});

describe('the app version', () => {
  it('is shown after the app name', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(screen.getByText(/^Parcelbook \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  });
});
