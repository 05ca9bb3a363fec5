const API_PATTERN = '**/api/**';
const OFFLINE_KEY = 'e2e.isOffline';

/** Makes `navigator.onLine`, which NetInfo reads, follow a flag that survives a reload. */
function installConnectivityFlag(key) {
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => localStorage.getItem(key) !== 'true',
  });
}

async function setOfflineFlag(page, isOffline) {
  await page.addInitScript(installConnectivityFlag, OFFLINE_KEY);
  await page.evaluate(installConnectivityFlag, OFFLINE_KEY);
  await page.evaluate(
    ([key, value]) => {
      localStorage.setItem(key, value);
      navigator.connection.dispatchEvent(new Event('change'));
    },
    [OFFLINE_KEY, String(isOffline)],
  );
}

/** Airplane mode. Unlike `context.setOffline`, it still lets `page.reload()` restart the app. */
export async function goOffline(page) {
  await page.route(API_PATTERN, (route) => route.abort('internetdisconnected'));
  await setOfflineFlag(page, true);
}

export async function goOnline(page) {
  await page.unroute(API_PATTERN);
  await setOfflineFlag(page, false);
}

/** Leaves requests whose path matches the glob unanswered. */
export const stallRequests = (page, pathGlob) => page.route(`**/api${pathGlob}`, () => {});

export const failRequests = (page, pathGlob) =>
  page.route(`**/api${pathGlob}`, (route) => route.abort());

export const mockResponse = (page, pathGlob, json, status = 200) =>
  page.route(`**/api${pathGlob}`, (route) => route.fulfill({ json, status }));
