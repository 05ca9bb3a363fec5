import { act, screen, userEvent } from '@testing-library/react-native';

import { buildSubmission } from '../../../test/accountFixtures';
import { apiMock, buildErrorBody, buildPage } from '../../../test/apiMock';
import { pressButton, submitForm } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';
import { TEST_TOKENS } from '../../../test/testContext';
import { SubmissionReviewScreen } from './SubmissionReviewScreen';

const FIRST = buildSubmission({ id: 'first' });
const SECOND = buildSubmission({ id: 'second', displayName: 'Margaux P.' });
const FIRST_PATH = '/staff/verifications/first';

function renderReview(queue = [FIRST, SECOND]) {
  apiMock.onGet('/staff/verifications').reply(200, buildPage(queue));
  apiMock.onGet(/\/proof$/).reply(200, { dataUri: 'data:image/jpeg;base64,AA==' });
  return renderScreen(SubmissionReviewScreen, { params: { submission: queue[0] } });
}

const pressApprove = async () =>
  userEvent.press(await screen.findByRole('button', { name: 'Approve', disabled: false }));

it('shows the earlier rejection of a resubmission', async () => {
  const previousRejection = { reason: 'Unreadable.', rejectedAt: '2020-01-07T12:00:00' };

  await renderReview([buildSubmission({ submissionNumber: 2, previousRejection })]);

  expect(screen.getByText(/Rejected on 7 Jan 2020: Unreadable/)).toBeOnTheScreen();
});

it('loads the proof after refreshing an expired token', async () => {
  apiMock.onGet(`${FIRST_PATH}/proof`).replyOnce(401, buildErrorBody('unauthenticated'));
  apiMock.onPost('/auth/refresh').reply(200, { ...TEST_TOKENS, accessToken: 'refreshed' });

  await renderReview();

  expect(await screen.findByRole('button', { name: 'View full screen' })).toBeOnTheScreen();
});

it('disables Approve while the proof cannot be seen', async () => {
  apiMock.onGet(`${FIRST_PATH}/proof`).networkError();
  await renderReview();

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

it('moves to the next submission after an approval', async () => {
  apiMock.onPost(`${FIRST_PATH}/approve`).reply(204);
  await renderReview();

  await pressApprove();

  expect(await screen.findByRole('heading', { name: 'Margaux P.' })).toBeOnTheScreen();
});

it('does not let a double tap approve the next submission', async () => {
  apiMock.onPost(/\/approve$/).reply(204);
  await renderReview();
  await pressApprove();
  await screen.findByRole('heading', { name: 'Margaux P.' });
  await screen.findByRole('button', { name: 'View full screen' });

  await pressButton('Approve');

  expect(apiMock.history.post).toHaveLength(1);
});

it('returns to the queue after the last submission', async () => {
  apiMock.onPost(`${FIRST_PATH}/approve`).reply(204);
  const { navigationActions } = await renderReview([FIRST]);

  await pressApprove();

  await screen.findByText('Idris B. is approved');
  expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
});

it('says so and moves on when the submission was already decided', async () => {
  apiMock.onPost(`${FIRST_PATH}/approve`).reply(409, buildErrorBody('submission_outdated'));
  await renderReview();

  await pressApprove();

  expect(await screen.findByText(/already decided or replaced/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Margaux P.' })).toBeOnTheScreen();
});

it('rejects with a typed reason', async () => {
  apiMock.onPost(`${FIRST_PATH}/reject`, { reason: 'The card is cut off.' }).reply(204);
  await renderReview();
  await pressButton('Reject');

  await submitForm({ Reason: 'The card is cut off.' }, 'Reject proof');

  expect(await screen.findByText('We’ve asked Idris B. for another proof')).toBeOnTheScreen();
});

it('requires a reason to reject', async () => {
  await renderReview();
  await pressButton('Reject');

  await pressButton('Reject proof');

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
});

it('keeps the reason after a failed rejection', async () => {
  await renderReview();
  await pressButton('Reject');

  await submitForm({ Reason: 'The card is cut off.' }, 'Reject proof');

  await screen.findByText('Check your connection and try again.');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('The card is cut off.');
});
