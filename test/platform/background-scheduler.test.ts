import BackgroundFetch from 'react-native-background-fetch';
import {
  backgroundScheduler,
  registerHeadlessTask,
} from '../../src/platform/background-scheduler';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(),
}));

const task = jest.fn();
let events;

async function scheduleFetchTask() {
  await backgroundScheduler.scheduleTask(task);
  const [, emitFetch, emitTimeout] = BackgroundFetch.configure.mock.lastCall;
  return { emitFetch, emitTimeout };
}

async function scheduleHeadlessTask() {
  registerHeadlessTask(task);
  const [handleEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return {
    emitFetch: taskId => handleEvent({ taskId, timeout: false }),
    emitTimeout: taskId => handleEvent({ taskId, timeout: true }),
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  events = [];
  task.mockImplementation(() =>
    Promise.resolve().then(() => events.push('task resolved')),
  );
  BackgroundFetch.finish.mockImplementation(taskId =>
    events.push(`${taskId} finished`),
  );
  BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);
});

describe.each([
  ['fetch task', scheduleFetchTask],
  ['headless task', scheduleHeadlessTask],
])('%s', (_name, scheduleTask) => {
  test('finishes after the task resolves', async () => {
    const { emitFetch } = await scheduleTask();

    await emitFetch('task-1');

    expect(events).toEqual(['task resolved', 'task-1 finished']);
  });

  test('finishes when the task rejects', async () => {
    task.mockRejectedValue(new Error('Keychain is locked'));
    const { emitFetch } = await scheduleTask();

    await Promise.allSettled([emitFetch('task-1')]);

    expect(events).toEqual(['task-1 finished']);
  });

  test('finishes on timeout without running the task', async () => {
    const { emitTimeout } = await scheduleTask();

    await emitTimeout('task-1');

    expect(events).toEqual(['task-1 finished']);
  });
});

test('stays scheduled on Android after termination and restart', async () => {
  await backgroundScheduler.scheduleTask(task);

  expect(BackgroundFetch.configure.mock.lastCall[0]).toMatchObject({
    enableHeadless: true,
    stopOnTerminate: false,
    startOnBoot: true,
  });
});

test('schedules nothing while Background App Refresh is off', async () => {
  BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_DENIED);

  await backgroundScheduler.scheduleTask(task);

  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});
