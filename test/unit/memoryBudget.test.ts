import { MemoryBudget } from '@/engine/page/MemoryBudget';

function tasksNeeding(...megabytes: number[]) {
  const budget = new MemoryBudget();
  const granted: number[] = [];
  const claims = megabytes.map((size, index) => {
    const claim = budget.newClaim();
    void claim.reserve(size * 1e6).then(() => granted.push(index));
    return claim;
  });
  return { claims, granted: () => Promise.resolve().then(() => [...granted]) };
}

test('small tasks run together, a huge one alone, and none overtakes another', async () => {
  const { claims, granted } = tasksNeeding(100, 100, 400, 1);
  expect(await granted()).toEqual([0, 1]);
  claims[0].release();
  expect(await granted()).toEqual([0, 1]);
  claims[1].release();
  expect(await granted()).toEqual([0, 1, 2]);
  claims[2].release();
  expect(await granted()).toEqual([0, 1, 2, 3]);
});

test("two tasks that both come to need more don't wait on each other", async () => {
  const { claims } = tasksNeeding(100, 100);
  const finished = claims.map((claim) => claim.reserve(400e6).then(claim.release));
  await expect(Promise.all(finished)).resolves.toHaveLength(2);
});

test('a task that comes to need less keeps its turn, and lets others in', async () => {
  const { claims, granted } = tasksNeeding(Infinity, 100, 400);
  await claims[0].reserve(100e6);
  expect(await granted()).toEqual([0, 1]);
});

test('a task under a lower ceiling waits for it, but never for an empty budget', async () => {
  const budget = new MemoryBudget();
  const [first, second] = [budget.newClaim(), budget.newClaim()];
  const granted = jest.fn();
  await first.reserve(60e6, 50e6);
  const waiting = second.reserve(60e6, 100e6).then(granted);
  await Promise.resolve();
  expect(granted).not.toHaveBeenCalled();
  await first.reserve(0);
  await waiting;
});

test('room is made once, when a huge task gets its turn', () => {
  const makeRoom = jest.fn();
  const budget = new MemoryBudget(makeRoom);
  const small = budget.newClaim();
  void small.reserve(100e6);
  void budget.newClaim().reserve(400e6);
  expect(makeRoom).not.toHaveBeenCalled();
  small.release();
  void budget.newClaim().reserve(1e6);
  expect(makeRoom.mock.calls).toEqual([[true]]);
});

test('a task that is a little past its own ceiling has a little room made', async () => {
  const makeRoom = jest.fn();
  const claim = new MemoryBudget(makeRoom).newClaim();
  for (const bytes of [90e6, 150e6, 250e6]) await claim.reserve(bytes, 100e6);
  expect(makeRoom.mock.calls).toEqual([[false], [true]]);
});

test('a task that runs alone keeps its turn when it comes to need more', async () => {
  const { claims, granted } = tasksNeeding(200, 200);
  await claims[0].reserve(400e6);
  expect(await granted()).toEqual([0]);
});
