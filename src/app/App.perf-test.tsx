import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import { configure, measureRenders } from 'reassure';

import { INTERACTIONS, LARGE_LISTS, mockAppApi } from '../../test/appScenarios';
import { advanceTime, createSignedInApp, settleApp } from '../../test/renderApp';
import { deviceStorage } from '../shared/storage/deviceStorage';

const IDLE_DURATION_MS = 120_000;
const SMALL_ROW_COUNT = 20;

configure({ runs: 3, testingLibrary: { render: renderAsync, cleanup: cleanupAsync } });
// React's profiler measures durations with `performance.now`.
jest.useFakeTimers({ doNotFake: ['performance'] });
jest.setTimeout(300_000);

/** Reassure counts from launch, so an action costs the difference between two measurements. */
function measureApp(...steps) {
  return measureRenders(createSignedInApp(), {
    beforeEach: () => deviceStorage.clear(),
    scenario: async () => {
      await settleApp();
      for (const performStep of steps) {
        await performStep();
      }
    },
  });
}

describe.each(INTERACTIONS)('$routeName', ({ name, role, openScreen, performAction }) => {
  beforeEach(() => mockAppApi({ role }));

  it('opening', () => measureApp(openScreen));

  it(`opening, then ${name}`, () => measureApp(openScreen, performAction));
});

describe('Quizzes', () => {
  beforeEach(() => mockAppApi());

  it('opening', () => measureApp());

  it('opening, then idle', () => measureApp(() => advanceTime(IDLE_DURATION_MS)));
});

describe.each(LARGE_LISTS)('List of $name', ({ rowCount: largeRowCount, openScreen }) => {
  it.each([SMALL_ROW_COUNT, largeRowCount])('with %i rows', (rowCount) => {
    mockAppApi({ rowCount });
    return measureApp(openScreen);
  });
});
