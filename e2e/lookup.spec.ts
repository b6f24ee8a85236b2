import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect } from './support';
import { button, field, openTab, pill, test as base } from './support/treatments';

const APIXABAN = {
  molecule_chembl_id: 'CHEMBL231779',
  pref_name: 'APIXABAN',
  max_phase: '4.0',
  molecule_hierarchy: null,
  molecule_synonyms: [{ molecule_synonym: 'Eliquis', syn_type: 'TRADE_NAME' }],
};

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async chemblUrl({}, use) {
    const chembl = createServer((request, response) => {
      if (request.url.includes('broken')) return response.writeHead(500).end('<html>Error</html>');
      const molecules = request.url.includes('eliquis') ? [APIXABAN] : [];
      response
        .writeHead(200, { 'content-type': 'application/json' })
        .end(JSON.stringify({ molecules, page_meta: {} }));
    });
    await once(chembl.listen(0, '127.0.0.1'), 'listening');
    await use(`http://127.0.0.1:${(chembl.address() as AddressInfo).port}`);
    chembl.close().closeAllConnections();
  },
});

test.beforeEach(async ({ diary }) => {
  await openTab(diary, 'Treatments');
  await button(diary, 'Add a treatment').last().click();
});

test('a medicine is looked up on a press, shown with its credit, and saved with its id', async ({
  page,
  api,
  server,
}) => {
  await field(page, 'Medicine').pressSequentially('eliquis');
  await button(page, 'Look it up online').click();
  await expect(page.getByText(/ChEMBL.*CC BY-SA 3\.0/)).toBeVisible();
  expect(server.requests.filter((line) => line.includes('/medications/lookup'))).toHaveLength(1);

  await button(page, 'Apixaban Eliquis').click();
  await expect(field(page, 'Amount')).toHaveValue('');
  await field(page, 'Amount').fill('5');
  await button(page, 'Save').click();
  await expect
    .poll(() => api.list('plans'))
    .toMatchObject([{ customName: 'Apixaban', chemblId: 'CHEMBL231779', form: 'oral' }]);
});

test('when the lookup finds nothing or fails, the typed name is still on offer', async ({ page, api }) => {
  await field(page, 'Medicine').fill('unheard');
  await button(page, 'Look it up online').click();
  await expect(page.getByText(/^Nothing was found/)).toBeVisible();

  await field(page, 'Medicine').fill('<b>broken</b>');
  await button(page, 'Look it up online').click();
  await expect(page.getByText(/lookup did not answer/)).toBeVisible();
  await button(page, /^Use “<b>broken<\/b>”/).click();
  await pill(page, 'Injection').click();
  await field(page, 'Amount').fill('5');
  await button(page, 'Save').click();
  await expect
    .poll(() => api.list('plans'))
    .toMatchObject([{ customName: '<b>broken</b>', form: 'injection', route: 'subcutaneous' }]);
});
