import { buildMember } from '../../test/discussionFixtures';
import { launchWithAccount } from '../support/accounts';
import { getButton, pressButton, selectTab } from '../support/actions';
import { openReports } from '../support/discussions';
import { failRequests, mockResponse, stallRequests } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { test } from '../support/test';

const EMPTY_PAGE = { items: [], nextCursor: null };

test.beforeEach(({ page }) => launchWithAccount(page, { role: 'trainer' }));

test('reports and suspended members', async ({ page }) => {
  await openReports(page);
  await captureScreen(page, 'reports-open');
  await getButton(page, 'Suspend posting').first().click();
  await captureScreen(page, 'reports-suspend');
  await pressButton(page, 'Cancel');
  await selectTab(page, 'Hidden');
  await captureScreen(page, 'reports-hidden');
  await mockResponse(page, '/staff/suspensions', { ...EMPTY_PAGE, items: [buildMember()] });
  await pressButton(page, 'Suspended');
  await captureScreen(page, 'reports-suspended');
  await mockResponse(page, '/staff/suspensions', EMPTY_PAGE);
  await pressButton(page, 'Restore');
  await captureScreen(page, 'reports-suspended-empty');
});

test('reports during a decision', async ({ page }) => {
  await openReports(page);
  await stallRequests(page, '/staff/reports/*-*');
  await getButton(page, 'Hide').first().click();
  await captureScreen(page, 'reports-deciding');
});

test('reports, empty, loading and failed', async ({ page }) => {
  await mockResponse(page, '/staff/reports?*', EMPTY_PAGE);
  await openReports(page);
  await captureScreen(page, 'reports-empty');
  await stallRequests(page, '/staff/reports?*');
  await selectTab(page, 'Hidden');
  await captureScreen(page, 'reports-loading');
  await failRequests(page, '/staff/reports?*');
  await selectTab(page, 'Dismissed');
  await captureScreen(page, 'reports-error');
});
