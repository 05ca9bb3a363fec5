import { screen } from '@testing-library/react-native';

import { apiMock } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { ReportsRow } from './ReportsRow';

it.each([
  [99, '99 open'],
  [100, '99+ open'],
])('shows a count of %i as "%s"', async (count, expectedLabel) => {
  apiMock.onGet('/staff/reports/count').reply(200, { count });

  await renderScreen(ReportsRow);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
