export const fillField = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);
