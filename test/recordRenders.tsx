import { useRoute } from '@react-navigation/native';
import { Profiler } from 'react';
import { Svg } from 'react-native-svg';

import * as tabBarModule from '../src/app/navigation/TabBar';
import * as screenModule from '../src/shared/ui/Screen';

const { Screen } = screenModule;
const { TabBar } = tabBarModule;
const handleRender = jest.fn();
const svgRenderSpy = jest.spyOn(Svg.prototype, 'render');

// `Screen` is the root of every route.
jest.spyOn(screenModule, 'Screen').mockImplementation(function ProfiledScreen(props) {
  return (
    <Profiler id={useRoute().name} onRender={handleRender}>
      <Screen {...props} />
    </Profiler>
  );
});
jest.spyOn(tabBarModule, 'TabBar').mockImplementation((props) => (
  <Profiler id="TabBar" onRender={handleRender}>
    <TabBar {...props} />
  </Profiler>
));

/** `profilerIds` names the routes that rendered during `performAction`, and `TabBar` if it did. */
export async function recordRenders(performAction) {
  handleRender.mockClear();
  svgRenderSpy.mockClear();
  await performAction();
  return {
    profilerIds: [...new Set(handleRender.mock.calls.map(([id]) => id))],
    svgRenderCount: svgRenderSpy.mock.calls.length,
  };
}
