/** Finds a control as a screen reader would. A string must be its whole name. */
const control = (page, name, role = 'button') => page.getByRole(role, { name, exact: true });

module.exports = { control };
