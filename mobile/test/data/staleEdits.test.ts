import fc from 'fast-check';
import { History, marksIn, saveOn, shownOn, SUBJECTS } from './support/fieldEdits';
import { startMovableServer } from './support/movableServer';
import { answer } from './support/phone';
import { setUpWorld } from './support/world';

const world = setUpWorld(startMovableServer);

// prettier-ignore
const WEIGHTS = {
  edit: 20, add: 3, delete: 2, sync: 8, online: 8, offline: 3, loseAnswers: 2, gateway: 2,
  jumpClock: 2, restart: 2, killSoon: 1, backUp: 2, rollBack: 1, empty: 1,
};

const gatewayAnswers = fc.tuple(
  fc.oneof(fc.constantFrom(200, 204, 400, 401, 404, 409, 410), fc.integer({ min: 200, max: 599 })),
  fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.record({
      code: fc.constantFrom(
        'Conflict',
        'deletion_pending',
        'account_deleted',
        'unauthorized',
        'plan_deleted',
        'invalid',
      ),
      message: fc.string(),
    }),
  ),
);

const actions = fc.record({
  phone: fc.nat(2),
  act: fc.oneof(...Object.entries(WEIGHTS).map(([act, weight]) => ({ weight, arbitrary: fc.constant(act) }))),
  subject: fc.nat(SUBJECTS.length - 1),
  field: fc.nat(1),
  jumpMs: fc.constantFrom(0, 240_000, 600_000, 86_400_000, -3_600_000),
  gateway: gatewayAnswers,
});

/** Does what its user would to get back to the diary: opens the app, signs in, and restores the entries. */
async function open(phone) {
  while (
    phone.disk.isKilled ||
    phone.state.phase !== 'signedIn' ||
    phone.accountManager.held.list().length > 0
  ) {
    if (!phone.disk.isKilled) setLine(phone, 'online');
    await phone.launch();
    if (phone.state.phase === 'signedOut')
      await phone.accountManager.signIn(await world.server.signIn(world.email));
    for (const { id } of phone.accountManager.held.list())
      await setLine(phone, 'online').accountManager.held.restore(id);
  }
}

function setLine(phone, line, gateway) {
  const intercept = line === 'gateway' ? () => answer(...gateway) : undefined;
  return Object.assign(phone, {
    isOffline: line === 'offline',
    losesAnswers: line === 'loseAnswers',
    intercept,
  });
}

/** A crash comes in the syncing that follows, so that whether the user was told "Saved" is not in doubt. */
async function surviving({ disk }, save) {
  const { changesLeft } = disk;
  disk.changesLeft = Infinity;
  await save();
  disk.changesLeft = changesLeft;
}

async function change(phone, action, mark, run) {
  const subject = SUBJECTS[action.subject];
  const history = run.histories[action.subject];
  const shown = await shownOn(phone, subject);
  const before = marksIn(subject, shown);
  if (action.act === 'delete') {
    if (!shown || ['plans', 'profile'].includes(subject.collection)) return;
    history.deletions.push(before);
    return phone.diary.delete(subject.collection, subject.id, shown);
  }
  if (!shown && subject.collection !== 'wellbeing') return;
  const from = shown ?? subject.first;
  const fields = { ...from, ...subject.fields.at(-action.field).set(mark, from) };
  history.noteEdit(before, marksIn(subject, fields), mark);
  await saveOn(phone, subject, fields, shown);
}

async function perform(phone, action, mark, run) {
  const { act } = action;
  if (act === 'restart') await phone.launch();
  await open(phone);
  if (['online', 'offline', 'loseAnswers', 'gateway'].includes(act)) setLine(phone, act, action.gateway);
  if (act === 'jumpClock') phone.clockAheadMs = action.jumpMs;
  if (act === 'killSoon') phone.disk.changesLeft = action.subject;
  if (act === 'backUp') run.backup = world.server.backUp();
  if (act === 'rollBack') await world.server.restartOn(run.backup);
  if (act === 'empty') await world.server.restartOn();
  if (act === 'edit' || act === 'delete') await surviving(phone, () => change(phone, action, mark, run));
  if (act === 'add') {
    run.added.push(`${mark}`);
    await surviving(phone, () =>
      phone.save('appointments', { at: '2024-03-10T09:00:00Z', type: 'gp', notes: `${mark}` }),
    );
  }
  await syncOnce(phone, act === 'sync');
}

async function syncOnce(phone, pull) {
  await phone.accountManager.session?.sync.run({ pull });
  // Lets a sign-out that the answer began come to its end.
  await new Promise(setImmediate);
}

async function settle(phones) {
  for (const phone of phones) await setLine(phone, 'online').launch();
  for (const phone of [...phones, ...phones, ...phones, ...phones]) {
    await open(phone);
    await syncOnce(phone, true);
  }
  for (const phone of phones) await phone.launch();
}

async function expectNothingLost(phones, run) {
  const newcomer = await world.phone();
  const conflicts = phones.flatMap(({ diary }) => diary.conflicts.all());
  for (const [at, subject] of SUBJECTS.entries()) {
    const { collection } = subject;
    const standing = await shownOn(newcomer, subject);
    for (const phone of phones) expect(await shownOn(phone, subject)).toEqual(standing);
    const offered = conflicts
      .filter((one) => one.collection === collection)
      .flatMap(({ other }) => marksIn(subject, other));
    const faults = run.histories[at].faults(standing && marksIn(subject, standing), offered);
    expect({ collection, ...faults }).toEqual({ collection, lost: [], undone: [], isRevived: false });
  }
  for (const phone of [...phones, newcomer]) {
    expect((await phone.list('appointments')).map(({ notes }) => notes).sort()).toEqual(run.added.sort());
    expect(phone.status.unsent).toBe(0);
    expect(phone.requests).not.toContain('DELETE /account');
  }
}

test('through stale edits, clock jumps, a gateway and a server that loses its data, no field changes unasked and nothing is lost', async () => {
  const property = fc.asyncProperty(fc.array(actions, { minLength: 40, maxLength: 70 }), async (script) => {
    await world.reset();
    const phones = [await world.phone(), await world.phone(), await world.phone()];
    for (const subject of SUBJECTS)
      if (subject.collection !== 'wellbeing') await saveOn(phones[0], subject, subject.first);
    for (const phone of phones) await phone.sync();

    const run = { histories: SUBJECTS.map(() => new History()), added: [], backup: world.server.backUp() };
    for (const [at, action] of script.entries()) await perform(phones[action.phone], action, at + 100, run);
    await settle(phones);
    await expectNothingLost(phones, run);
  });
  await fc.assert(property, { seed: 20270106, numRuns: 25, endOnFailure: true });
}, 300_000);
