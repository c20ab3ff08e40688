/** Signs in through the screen, in English, and waits until it is gone. */
export const signIn = async (page, { email, password }, path = '/app/') => {
  await page.goto(path);
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  const passwordField = page.getByLabel('Password', { exact: true });
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await passwordField.waitFor({ state: 'detached' });
};
