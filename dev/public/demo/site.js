const PRODUCT_NAMES = {
  4006381333931: 'Highlighter, yellow',
  5901234123457: 'Nitrile gloves, size L',
};
const BADGE_ROLES = { '04A1B2C3D4E580': 'Forklift driver' };

/** Maps a form's ID to a function that returns the cells of the row that the form adds. */
const ROW_BUILDERS = {
  receiving: ({ sku, qty }) => [PRODUCT_NAMES[sku] ?? sku, qty || '1'],
  shipping: ({ tracking, weight }) => [tracking, `${weight} kg`],
  access: ({ badge }) => [
    BADGE_ROLES[badge] ?? badge,
    badge in BADGE_ROLES ? 'Admitted' : 'Unknown',
  ],
};

const form = document.querySelector('form');
form.addEventListener('submit', (event) => {
  event.preventDefault();
  const row = document.querySelector('tbody').insertRow(0);
  for (const text of ROW_BUILDERS[form.id](Object.fromEntries(new FormData(form)))) {
    row.insertCell().textContent = text;
  }
  form.reset();
});
