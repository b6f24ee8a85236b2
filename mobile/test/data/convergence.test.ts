import fc from 'fast-check';
import { count, log, plan, setUpWorld } from './support/world';

const world = setUpWorld();

const DAYS = ['2024-01-31', '2024-02-01', '2024-03-15'];
const idOf = (kind, slot) => `00000000-0000-4000-8000-0000000000${kind}${slot}`;

// Each record holds the number of the step that wrote it, so the winner can be told from the outside.
const KINDS = {
  platelets: {
    id: (slot) => idOf(1, slot),
    fields: (step, _slot, day) => count(step, day),
    step: (record) => record.value,
  },
  wellbeing: {
    id: (slot) => DAYS[slot],
    fields: (step, slot) => ({ date: DAYS[slot], fatigue: 1, mood: 1, note: `${step}` }),
    step: (record) => +record.note,
  },
  plans: { id: (slot) => idOf(2, slot), fields: (step) => plan(step), step: (record) => record.dose },
  doses: {
    id: (slot) => idOf(3, slot),
    fields: (step, slot, day) => log(idOf(2, slot), day, { amount: step, scheduledDate: DAYS[step % 3] }),
    step: (record) => record.amount,
  },
};

const actions = fc.record({
  phone: fc.nat(2),
  act: fc.constantFrom(
    'save',
    'save',
    'save',
    'save',
    'delete',
    'sync',
    'sync',
    'offline',
    'loseAnswers',
    'online',
    'online',
    'restart',
    'killSoon',
  ),
  collection: fc.constantFrom(...Object.keys(KINDS)),
  slot: fc.nat(2),
  day: fc.constantFrom(...DAYS),
  changesLeft: fc.nat(6),
});

async function write(phone, { act, collection, slot, day }, step, saved) {
  const id = KINDS[collection].id(slot);
  const { diary } = phone;
  // As on the screens: only what is shown can be deleted, and only a plan that is shown can be logged.
  if (act === 'delete' && !(await diary.read(collection, (view) => view.one(collection, id)))) return;
  if (collection === 'doses' && !diary.view.one('plans', KINDS.plans.id(slot)).found) return;

  const before = diary.outbox.find(collection, id);
  const record = () => {
    const queued = diary.outbox.find(collection, id);
    if (queued && queued !== before)
      saved.push({ collection, slot, step: act === 'save' ? step : undefined });
  };
  await (
    act === 'save'
      ? phone.save(collection, KINDS[collection].fields(step, slot, day), id)
      : diary.delete(collection, id)
  ).finally(record);
}

async function perform(phone, action, step, saved) {
  const { act } = action;
  if (act === 'restart' || phone.disk.isKilled) await phone.launch();
  if (act === 'killSoon') phone.disk.changesLeft = action.changesLeft;
  if (['offline', 'loseAnswers', 'online'].includes(act))
    Object.assign(phone, { isOffline: act === 'offline', losesAnswers: act === 'loseAnswers' });
  if (act === 'save' || act === 'delete') {
    await write(phone, action, step, saved).catch((error) => {
      if (!phone.disk.isKilled) throw error;
    });
  }
  await phone.accountManager.session.sync.run({ pull: act === 'sync' });
}

/** The step of a record's last write. Undefined is a deletion. */
function winner(saved, collection, slot) {
  const isPlanDeleted = saved.some(
    (write) => write.collection === 'plans' && write.slot === slot && !write.step,
  );
  if (isPlanDeleted && (collection === 'plans' || collection === 'doses')) return undefined;
  return saved.findLast((write) => write.collection === collection && write.slot === slot)?.step;
}

/** A minute passes with each step, and each phone's clock is out by its own amount. */
function setClocks(phones, step) {
  world.serverAheadMs = step * 60_000;
  phones.forEach((phone, at) => (phone.clockAheadMs = world.serverAheadMs + (at - 1) * 200_000));
}

test('three devices that write, delete, go offline, lose answers and crash converge, and lose a write only to a later one', async () => {
  const property = fc.asyncProperty(fc.array(actions, { minLength: 40, maxLength: 80 }), async (script) => {
    await world.reset();
    const phones = [await world.phone(), await world.phone(), await world.phone()];
    setClocks(phones, 0);
    for (const phone of phones) await phone.sync();
    const saved = [];
    for (const [at, action] of script.entries()) {
      setClocks(phones, at + 1);
      await perform(phones[action.phone], action, at + 1, saved);
    }

    for (const phone of phones)
      await Object.assign(phone, { isOffline: false, losesAnswers: false }).launch();
    for (const phone of [...phones, ...phones]) await phone.sync();
    for (const phone of phones) await phone.launch();

    const byId = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));
    for (const [collection, kind] of Object.entries(KINDS)) {
      const onServer = byId(await world.onServer(collection));
      for (const phone of phones) expect(byId(await phone.list(collection))).toEqual(onServer);
      for (const slot of [0, 1, 2]) {
        const standing = onServer.find(({ id }) => id === kind.id(slot));
        expect(standing && kind.step(standing)).toBe(winner(saved, collection, slot));
      }
    }
    expect(phones.map(({ status }) => status.unsent)).toEqual([0, 0, 0]);
  });
  await fc.assert(property, { seed: 20270106, numRuns: 40, endOnFailure: true });
}, 300_000);
