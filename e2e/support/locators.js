/** A name that is a string must be the whole name. */
export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });
export const press = (scope, name) => button(scope, name).click();

/** Covered screens stay in the page, so text alone can match too much. */
export const shown = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });
export const tab = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) });
