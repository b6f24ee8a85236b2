import type { Page } from '@playwright/test';

/** All that the page's origin keeps in the browser. Of the HTTP caches, the addresses are given. */
export function readStorage(page: Page) {
  return page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });

    const indexed: Record<string, unknown> = {};
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const table of database.objectStoreNames) {
        const store = database.transaction(table).objectStore(table);
        const [keys, values] = await Promise.all([result(store.getAllKeys()), result(store.getAll())]);
        keys.forEach((key, index) => (indexed[`${name}/${table}/${key}`] = values[index]));
      }
      database.close();
    }

    const cachedUrls: string[] = [];
    for (const name of await caches.keys()) {
      cachedUrls.push(...(await (await caches.open(name)).keys()).map(({ url }) => url));
    }

    return {
      local: { ...localStorage },
      session: { ...sessionStorage },
      cookies: document.cookie,
      indexed,
      cachedUrls,
    };
  });
}
