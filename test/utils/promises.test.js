import { applyTimeout, createTaskQueue } from '../../src/utils/promises';
import { sleepFor } from '../fakes/sleepFor';

beforeEach(() => {
  jest.useFakeTimers();
});

test('a timeout names the operation', async () => {
  const result = applyTimeout(sleepFor(200), 100, 'loadFile');

  jest.advanceTimersByTime(100);

  await expect(result).rejects.toMatchObject({
    code: 'TIMEOUT',
    message: 'loadFile did not settle within 100 ms',
  });
});

test('a result before the timeout leaves no timer', async () => {
  expect(await applyTimeout(Promise.resolve(7), 100, 'loadFile')).toBe(7);
  expect(jest.getTimerCount()).toBe(0);
});

test('a queued task waits for a slower earlier one', async () => {
  const enqueueTask = createTaskQueue();
  const finishedTasks = [];

  enqueueTask(() => sleepFor(100).then(() => finishedTasks.push('slow')));
  enqueueTask(() => finishedTasks.push('fast'));
  await jest.runAllTimersAsync();

  expect(finishedTasks).toEqual(['slow', 'fast']);
});

test('a rejected task blocks no later one', async () => {
  const enqueueTask = createTaskQueue();

  enqueueTask(() => Promise.reject(new Error('The disk is full')));

  expect(await enqueueTask(() => 'saved')).toBe('saved');
});
