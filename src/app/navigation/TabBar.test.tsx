import { screen } from '@testing-library/react-native';

import { apiMock } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { TabBar } from './TabBar';

const routes = ['Quizzes', 'Account'].map((name) => ({ key: name, name }));
const Subject = () => <TabBar state={{ index: 0, routes }} insets={{ bottom: 0 }} />;

it.each([
  ['learner', '/conversations/unread-count'],
  ['trainer', '/staff/conversations/unanswered-count'],
])('marks the Account tab of a %s while %s is positive', async (role, countPath) => {
  apiMock.onGet(countPath).reply(200, { count: 1 });

  await renderScreen(Subject, { account: { role } });

  expect(await screen.findByHintText('Has new messages')).toHaveTextContent('Account');
});
