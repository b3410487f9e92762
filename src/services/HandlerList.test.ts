import { HandlerList } from './HandlerList';

it('returns the result of each handler, oldest first', () => {
  const handlers = new HandlerList<[number], number>();
  handlers.add((value) => value + 1);
  handlers.add((value) => value * 10);

  expect(handlers.callAll(2)).toEqual([3, 20]);
});

it('does not call a handler that has unsubscribed', () => {
  const handlers = new HandlerList<[], string>();
  const unsubscribe = handlers.add(() => 'removed');
  handlers.add(() => 'kept');

  unsubscribe();

  expect(handlers.callAll()).toEqual(['kept']);
});

it('calls the next handler when one unsubscribes during its call', () => {
  const handlers = new HandlerList();
  const unsubscribe = handlers.add(() => unsubscribe());
  const nextHandler = jest.fn();
  handlers.add(nextHandler);

  handlers.callAll();

  expect(nextHandler).toHaveBeenCalledTimes(1);
});

describe('callUntilHandled', () => {
  it('stops at the newest handler that returns true', () => {
    const handlers = new HandlerList<[], boolean>();
    const olderHandler = jest.fn(() => true);
    handlers.add(olderHandler);
    handlers.add(() => true);

    handlers.callUntilHandled();

    expect(olderHandler).not.toHaveBeenCalled();
  });

  it.each([true, false])('returns %s when its only handler does', (isHandled) => {
    const handlers = new HandlerList<[], boolean>();
    handlers.add(() => isHandled);

    expect(handlers.callUntilHandled()).toBe(isHandled);
  });
});
