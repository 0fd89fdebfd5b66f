const { expect } = require('@playwright/test');

/** Returns the locator of the app, without the control panel. */
const getPhone = (page) => page.getByTestId('phone');

/** Opens the preview with `advocate`'s session already in the fake keychain. */
const openApp = async (page, advocate) => {
  await page.goto('/api/health');
  await page.evaluate((session) => localStorage.setItem('secure:session', JSON.stringify(session)), advocate.session);
  await page.goto('/');
  await expect(getPhone(page).getByRole('heading', { name: 'Cases', exact: true })).toBeVisible({ timeout: 60_000 });
};

/** Sets a checkbox of the control panel, which is hidden in a window of phone size. */
const setPanelOption = async (page, name, isChecked) => {
  const checkbox = page.getByTestId('panel').getByRole('checkbox', { name, includeHidden: true });
  if ((await checkbox.isChecked()) !== isChecked) await checkbox.dispatchEvent('click');
};

const getPanelItems = (page, listName) => page.getByTestId('panel').getByRole('list', { name: listName }).getByRole('listitem');

const setOffline = (page, isOffline) => setPanelOption(page, 'Offline', isOffline);

const pressButton = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

const openTab = (phone, name) => phone.getByRole('tab', { name, exact: true }).click();

const chooseMenuItem = async (phone, menuName, itemName) => {
  await pressButton(phone, menuName);
  await phone.getByRole('menuitem', { name: itemName }).click();
};

/** Returns the list rows that contain `text`, such as a case number. */
const getCaseRows = (phone, text) => phone.getByRole('button').filter({ hasText: text });

const openCase = async (phone, text) => {
  await getCaseRows(phone, text).first().click();
  await expect(phone.getByRole('button', { name: 'Case menu' })).toBeVisible();
};

module.exports = { chooseMenuItem, getCaseRows, getPanelItems, getPhone, openApp, openCase, openTab, pressButton, setOffline, setPanelOption };
