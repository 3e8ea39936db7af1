// Plays one story, lets everything settle, and checks the outcome.
import assert from 'node:assert/strict';
import { checkDays } from './checkDays.js';
import {
  checkAgreement,
  checkMoney,
  checkNothingLost,
  readServer,
} from './checks.js';
import { parentOf } from './lineage.js';
import { decide, OFFICE_STEPS, submittedStatements } from './officeSteps.js';
import { REP_STEPS } from './repSteps.js';
import { createWorld } from './world.js';

// From the chosen write on, nothing reaches the disk, and only the disk survives.
async function perhapsKilled(phone, killAt, work, tally) {
  let writes = 0;
  let killed = false;
  phone.disk.before = operation => {
    killed ||= operation === 'write' && writes++ === killAt;
    if (killed) throw new Error('Killed');
  };
  await work();
  phone.disk.before = () => {};
  if (!killed) return;
  tally('kills');
  await phone.restart();
}

async function enter(world, phone, step, tally) {
  const intent = REP_STEPS[step.kind](world, phone, {
    ...step,
    mark: world.newMark(),
  });
  if (!intent) return;
  const { records } = phone.state();
  try {
    await phone.dispatch(intent.action);
  } catch (error) {
    // The app turns things down with plain errors; any other kind is a fault in it.
    assert.equal(error.name, 'Error', error.stack);
    return;
  }
  // A call on a day that has reopened takes the place of its unsent close.
  for (const { entity, id, data } of phone.outbox()) {
    if (
      entity === 'dcrs' &&
      data.state === 'open' &&
      phone.saved.get(id)?.mayLapse
    )
      phone.saved.delete(id);
  }
  const { entity, id } = intent.version;
  const entry = phone.state().records.outbox[entity]?.[id];
  if (!entry) return phone.saved.delete(id);
  const version = {
    ...intent.version,
    parent: parentOf(intent.version, records),
    savedAt: world.now(),
  };
  world.versions.push(version);
  phone.saved.set(id, version);
  tally('records saved');
}

async function sync(phone) {
  const done = await phone.trySync();
  // A refused close gives way to the rep's next work on that day, once it has been shown.
  for (const { entity, id, status } of phone.outbox())
    if (entity === 'dcrs' && status !== 'pending') phone.saved.delete(id);
  return done;
}

async function signInIfAsked(phone) {
  if (phone.state().session.expired) await phone.signIn(phone.rep.email);
}

async function take(world, step, tally) {
  if (OFFICE_STEPS[step.kind])
    return OFFICE_STEPS[step.kind](world, step, tally);
  const phone = world.phones[step.phone];
  if (step.kind !== 'sync')
    return perhapsKilled(
      phone,
      step.killAt,
      () => enter(world, phone, step, tally),
      tally,
    );

  phone.line.faults = [...step.faults];
  phone.line.beforeReply =
    step.meanwhile && (() => enter(world, phone, step.meanwhile, tally));
  const work = async () =>
    tally((await sync(phone)) ? 'syncs' : 'failed syncs');
  await perhapsKilled(phone, step.killAt, work, tally);
  Object.assign(phone.line, { faults: [], beforeReply: null });
  await signInIfAsked(phone);
}

// Until a round sends nothing new: one phone's work can clear the way for another's.
async function syncAll(world) {
  const unsent = () => world.phones.map(phone => phone.outbox().length).join();
  let before;
  do {
    before = unsent();
    for (const phone of world.phones) {
      if (await sync(phone)) continue;
      await signInIfAsked(phone);
      assert.ok(await sync(phone), phone.state().sync.error);
    }
  } while (unsent() !== before);
}

async function settle(world) {
  // A phone whose clock ran ahead has work dated tomorrow.
  world.pass(48 * 3600_000);
  await syncAll(world);
  await OFFICE_STEPS.deliverDelayed(world);
  for (const { id } of await submittedStatements(world))
    await decide(world, id, 'approved');
  await syncAll(world);
  for (const phone of world.phones) await phone.restart();
}

export async function play(server, story, tally) {
  const world = await createWorld(server);
  for (const step of story) {
    world.pass(60_000);
    await take(world, step, tally);
  }
  await settle(world);
  const stored = await readServer(world);
  checkNothingLost(world, stored, tally);
  checkAgreement(world, stored);
  checkMoney(world, stored);
  await checkDays(world, stored, tally);
  assert.deepEqual(
    world.phones.flatMap(phone => phone.line.troubles),
    [],
  );
}
