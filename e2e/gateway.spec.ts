import { expect, test } from './support';
import { addCount, shownCount, valuesOn } from './support/counts';

for (const status of [409, 401, 404]) {
  test(`a gateway’s ${status} is retried, and costs neither device anything`, async ({
    diary,
    api,
    server,
    anotherBrowser,
    signIn,
  }) => {
    await addCount(diary, 25);
    await expect.poll(() => valuesOn(api)).toEqual([25]);
    const second = await anotherBrowser();
    await signIn(second);

    const asked = [];
    const toApi = ({ pathname }) => !pathname.startsWith('/app');
    await diary.context().route(toApi, (route) => {
      asked.push(route.request().method());
      return route.fulfill({ status, json: { code: 'Conflict', message: 'The gateway says no.' } });
    });
    await diary.reload();
    await expect.poll(() => asked).toContain('GET');
    await expect(shownCount(diary, 25)).toBeVisible();
    await addCount(diary, 31);
    const before = asked.length;
    await expect.poll(() => asked.length, { timeout: 30_000 }).toBeGreaterThan(before);
    await expect(diary.getByText('Pending').first()).toBeVisible();
    await expect(diary.getByText('The gateway says no.')).toHaveCount(0);

    await diary.context().unroute(toApi);
    await diary.reload();
    await expect.poll(() => valuesOn(api)).toEqual([25, 31]);
    await expect(shownCount(second, 31)).toBeVisible();
    expect(asked).not.toContain('DELETE');
    expect(server.requests).not.toContain('DELETE /account');
  });
}
