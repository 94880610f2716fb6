import { AppState } from 'react-native';
import { appLifecycle } from './appLifecycle';

test.each([
  { states: ['inactive', 'active'], expectedEvents: [] },
  { states: ['inactive', 'background', 'inactive', 'active'], expectedEvents: [false, true] },
])('reports $states as $expectedEvents', ({ states, expectedEvents }) => {
  const events = [];
  appLifecycle.subscribeToForeground((isForeground) => events.push(isForeground));
  const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  states.forEach((state) => emitChange(state));

  expect(events).toEqual(expectedEvents);
});
