import { useBrowser } from '../support/browser/useBrowser';
import { createRule } from '../support/configuration/createRule';
import { waitUntil } from '../support/waitUntil';

const { openScanPage, startSite } = useBrowser();

/** Replaces each `RANDOM` with digits that change on every load. */
function createChangingRoute(html) {
  let loadCount = 0;
  return (response) => {
    loadCount += 1;
    response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' });
    response.end(`<!doctype html><body>${html.replaceAll('RANDOM', `${loadCount}7`)}`);
  };
}

function createShadowHost(attributes, html) {
  return `<x-field ${attributes}><template shadowrootmode="open">${html}</template></x-field>`;
}

async function openPicker(html, routes = {}) {
  const fixture = await openScanPage({
    routes: { '/receiving': createChangingRoute(html), ...routes },
  });
  const { inspector } = fixture.runtime;
  const getPicking = () => inspector.store.getState().picking;
  const pickResult = inspector.pickField();
  await waitUntil(() => getPicking().fieldCount !== null);

  /** Taps by coordinates, as a finger does, whether or not the element takes pointer events. */
  async function tapElement(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    await fixture.page.mouse.click(x + width / 2, y + height / 2);
    await waitUntil(() => getPicking().selection);
    return getPicking().selection;
  }
  return { ...fixture, inspector, getPicking, pickResult, tapElement };
}

/** `.target` marks the expected field for the test; the picker uses no classes. */
function locateTarget(page) {
  return page.frames().at(-1).locator('.target');
}

test.each([
  ['an authored ID', '<input id="bin"><input id="sku" class="target">', '#sku'],
  [
    'a generated ID and a name',
    '<input id="mui-RANDOM0" name="bin"><input id="mui-RANDOM" name="sku" class="target css-RANDOM">',
    'input[name="sku"]',
  ],
  [
    'a generated ID and a label attribute',
    '<input><input id=":rRANDOM:" aria-label="Driver’s &quot;ID&quot;" class="target">',
    'input[aria-label="Driver’s \\"ID\\""]',
  ],
  [
    'a name that another form repeats',
    '<form id="inbound"><input name="sku"></form><form id="outbound"><input name="sku" class="target"></form>',
    expect.stringMatching(/^#outbound/),
  ],
  [
    'only a position',
    '<p><input id="ember1RANDOM"></p><p><input id="ember2RANDOM" class="target"></p>',
    expect.stringContaining(':nth-'),
  ],
  ['a shadow root', createShadowHost('', '<input name="sku" class="target">'), 'input[name="sku"]'],
  [
    'the same ID in two shadow roots',
    createShadowHost('label="Bin"', '<input id="input">') +
      createShadowHost('label="SKU"', '<input id="input" class="target">'),
    'x-field[label="SKU"]',
  ],
  [
    'a same-origin frame',
    `<input name="bin"><iframe srcdoc="<input id=f-RANDOM name=sku class=target>"></iframe>`,
    'input[name="sku"]',
  ],
])('picks a field with %s, and finds it after a reload', async (_, html, expectedSelector) => {
  const picker = await openPicker(html);
  const { page, runtime } = picker;
  await picker.tapElement(locateTarget(page));
  picker.inspector.confirmPicking();
  const { selector } = await picker.pickResult;
  await runtime.configuration.saveRule(createRule({ selector }));

  await page.reload();
  await picker.waitUntilConnected();
  picker.sendLines('SKU-1');

  await picker.expectLog('status', ['posted']);
  expect(await locateTarget(page).inputValue()).toBe('SKU-1');
  expect(selector).toEqual(expectedSelector);
});

test('highlights a tapped field without triggering it', async () => {
  const { page, tapElement } = await openPicker(`<label>SKU <input id="sku"></label><script>
    var events = [];
    for (const type of ['pointerdown', 'mousedown', 'focus', 'click'])
      document.addEventListener(type, () => events.push(type), true);
  </script>`);

  const selection = await tapElement(page.locator('#sku'));

  expect(selection).toEqual({ selector: '#sku', label: 'SKU', quality: 'stable' });
  expect(await page.evaluate('events')).toEqual([]);
  expect(await page.evaluate('getComputedStyle(sku).outlineStyle')).toBe('solid');
  expect(await page.getByText('#sku').isVisible()).toBe(true);
});

test('picks a field by a touch without focusing it', async () => {
  const { page, devtools, getPicking } = await openPicker('<input id="sku">');
  const { x, y } = await page.locator('#sku').boundingBox();

  const touchPoints = [{ x: x + 5, y: y + 5 }];
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await waitUntil(() => getPicking().selection);

  expect(await page.evaluate('document.activeElement.localName')).toBe('body');
});

test('picks a disabled field', async () => {
  const { page, tapElement } = await openPicker('<input id="qty" disabled>');

  expect(await tapElement(page.locator('#qty'))).toMatchObject({ selector: '#qty' });
});

test('warns about a field that no selector distinguishes', async () => {
  const { page, tapElement } = await openPicker(
    '<input><input><iframe srcdoc="<input><input class=target>"></iframe>',
  );

  expect(await tapElement(locateTarget(page))).toMatchObject({ quality: 'ambiguous' });
});

test('reports a tap on a cross-origin frame', async () => {
  const otherSite = await startSite();
  const { page, tapElement } = await openPicker(`<iframe src="${otherSite.origin}"></iframe>`);

  expect(await tapElement(page.locator('iframe'))).toBe('blockedFrame');
});

test('continues on the page that a link opens', async () => {
  const { page, getPicking, tapElement } = await openPicker('<a href="/shipping">Shipping</a>', {
    '/shipping': '<input id="weight">',
  });

  await page.click('a');
  await waitUntil(() => getPicking().fieldCount === 1);

  expect(await tapElement(page.locator('#weight'))).toMatchObject({ selector: '#weight' });
});

test('leaves the page as it was after cancelling', async () => {
  const picker = await openPicker('<input id="sku">');
  await picker.tapElement(picker.page.locator('#sku'));

  picker.inspector.cancelPicking();
  await picker.expectResult('document.getAnimations().length', 0);
  await picker.page.click('#sku');

  expect(await picker.pickResult).toBeNull();
  expect(await picker.page.getByText('#sku').count()).toBe(0);
  expect(await picker.evaluate('document.activeElement.id')).toBe('sku');
});
