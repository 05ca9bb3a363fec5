import { StackActions } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderScreen';
import { useRefetchOnFocus } from './useRefetchOnFocus';

const QUERY_KEY = ['subject'];

const QueryConsumer = ({ queryFn }) => {
  useQuery({ queryKey: QUERY_KEY, queryFn });
  useRefetchOnFocus(QUERY_KEY);
  return null;
};

it.each([
  [5, 1],
  [60, 2],
])('after %i s on another screen, has sent %i request(s)', async (seconds, expectedCount) => {
  const queryFn = jest.fn(async () => 'data');
  let stackNavigation;
  await renderScreen(({ navigation, route }) => {
    stackNavigation = navigation;
    return route.params?.isCover ? null : <QueryConsumer queryFn={queryFn} />;
  });

  await act(async () => stackNavigation.push('Subject', { isCover: true }));
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  await act(async () => stackNavigation.dispatch(StackActions.popToTop()));

  expect(queryFn).toHaveBeenCalledTimes(expectedCount);
});
