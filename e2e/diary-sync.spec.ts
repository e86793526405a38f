/** Runs the app's sync code under Node against the real server. No browser is involved. */
import { expect, test } from "@playwright/test";
import axios from "axios";
import fc from "fast-check";
import { listPhotoKeys } from "@/utils/diaryEntries";
import { createUniqueEmail } from "./support/accounts";
import { API_URL } from "./support/addresses";
import { createDiaryModel, EDIT_KINDS } from "./support/diaryModel";
import { createSimulatedDevice, type SimulatedDevice } from "./support/simulatedDevice";

const SEED = Number(process.env.SYNC_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 12);
const TIMEOUT_PER_RUN_MS = 15_000;
const HOUR_MS = 3_600_000;

const editArbitrary = fc.record({ kind: fc.constantFrom(...EDIT_KINDS), entryIndex: fc.nat(1) });
const faultArbitrary = fc.record({
  kind: fc.constantFrom("lost_request", "lost_response", "full_disk"),
  index: fc.nat(3),
});
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  edit: editArbitrary,
  shouldRestart: fc.boolean(),
  sync: fc.option(
    fc.record({
      fault: fc.option(faultArbitrary, { freq: 3 }),
      // One item for each response: the edit that the fan makes while it is in transit.
      concurrentEdits: fc.array(fc.option(editArbitrary, { freq: 2 }), { maxLength: 3 }),
    }),
  ),
});
const scenarioArbitrary = fc.record({
  clockOffsetsMs: fc.array(fc.constantFrom(0, -HOUR_MS, HOUR_MS), { minLength: 2, maxLength: 2 }),
  steps: fc.array(stepArbitrary, { minLength: 4, maxLength: 12 }),
});

async function createProAccount() {
  return (await axios.post(`${API_URL}/dev/test-logins/pro`, { email: createUniqueEmail() })).data;
}

async function runSteps(devices: SimulatedDevice[], model, steps) {
  for (const { deviceIndex, edit, shouldRestart, sync } of steps) {
    const device = devices[deviceIndex];
    await model.applyEdit(device, edit);
    if (sync) {
      const remainingEdits = [...sync.concurrentEdits];
      const onResponse = async () => {
        const concurrentEdit = remainingEdits.shift();
        if (concurrentEdit) await model.applyEdit(device, concurrentEdit);
      };
      await device.sync({ fault: sync.fault, onResponse });
    }
    if (shouldRestart) await device.restart();
  }
}

async function syncAndResolveRefusals(device: SimulatedDevice, model) {
  await device.sync();
  await model.resolveRefusals(device);
  await device.sync();
}

function getPhotoKeysByEntryId(device: SimulatedDevice) {
  return Object.fromEntries(
    device.getEntries().map((entry) => [entry.id, listPhotoKeys(entry).toSorted()]),
  );
}

test("two unreliable devices converge on exactly what the fan kept", async () => {
  test.setTimeout(RUN_COUNT * TIMEOUT_PER_RUN_MS);

  const property = fc.asyncProperty(scenarioArbitrary, async ({ clockOffsetsMs, steps }) => {
    const account = await createProAccount();
    const [first, second] = clockOffsetsMs.map((offset) => createSimulatedDevice(account, offset));
    await first.sync();
    await second.sync();
    const model = createDiaryModel(first.getEntries());

    await runSteps([first, second], model, steps);
    await syncAndResolveRefusals(first, model);
    await syncAndResolveRefusals(second, model);
    await first.sync();

    const newDevice = createSimulatedDevice(account);
    await newDevice.sync();
    const expectedKeys = model.getExpectedPhotoKeys();
    const allKeys = Object.values(expectedKeys).flat();
    expect(getPhotoKeysByEntryId(newDevice)).toEqual(expectedKeys);
    for (const key of allKeys) {
      expect((await newDevice.client.get(`/media/${key}`)).data.key).toBe(key);
    }
    for (const device of [first, second]) {
      await device.restart();
      expect(device.getEntries()).toEqual(newDevice.getEntries());
      expect(allKeys).toEqual(expect.arrayContaining([...device.photoUris.keys()]));
    }
  });

  // Shrinking would replay hundreds of scenarios, and time out before it reports one.
  await fc.assert(property, {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
    includeErrorInReport: true,
  });
});
