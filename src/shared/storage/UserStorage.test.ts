import { UserStorage } from './UserStorage';

it('hides one user’s values from another', async () => {
  await new UserStorage('first').writeValue('drafts', 'text');

  expect(await new UserStorage('second').readValue('drafts')).toBeUndefined();
});

it('erases only its own user’s values', async () => {
  const [first, second] = [new UserStorage('first'), new UserStorage('second')];
  await Promise.all([first.writeValue('drafts', 1), second.writeValue('drafts', 2)]);

  await first.eraseAll();

  expect([await first.listKeys(), await second.listKeys()]).toEqual([[], ['drafts']]);
});

it('ignores a write that arrives after the erasure', async () => {
  const storage = new UserStorage('first');
  await storage.eraseAll();

  await storage.writeValue('queries', {});

  expect(await storage.listKeys()).toEqual([]);
});
