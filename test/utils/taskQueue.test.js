import {createTaskQueue} from '~utils/taskQueue';

describe('createTaskQueue', () => {
  it('starts a task only after the previous one settles', async () => {
    const queue = createTaskQueue();
    const events = [];

    queue.enqueue(async () => {
      await new Promise(resolve => setImmediate(resolve));
      events.push('first ended');
    });
    await queue.enqueue(() => events.push('second started'));

    expect(events).toEqual(['first ended', 'second started']);
  });

  it('delivers a rejection only to its own caller', async () => {
    const queue = createTaskQueue();
    const error = new Error('Task failed');

    const results = await Promise.allSettled([
      queue.enqueue(() => Promise.reject(error)),
      queue.enqueue(() => 'result'),
    ]);

    expect(results).toEqual([
      {status: 'rejected', reason: error},
      {status: 'fulfilled', value: 'result'},
    ]);
  });

  it('does not pass the previous result to a task', async () => {
    const queue = createTaskQueue();
    const task = jest.fn();

    queue.enqueue(() => 'result');
    await queue.enqueue(task);

    expect(task).toHaveBeenCalledWith();
  });
});
