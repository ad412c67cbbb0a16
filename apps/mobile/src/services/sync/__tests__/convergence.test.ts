import * as fc from "fast-check";

import { buildAlarm, buildCrisis, buildEvent } from "../../../../test/factories";
import { advanceTime, restartServices, startSignedIn } from "../../../../test/test-device";
import { ALARMS, CRISES, EVENT_PINS, EVENTS } from "../collections";
import { getWindowQueryKey } from "../synced-resource";

const SEED = 20270112;
const RUN_COUNT = 60;

/** Time to detect a silent socket, and then for one poll. */
const RECOVERY_MS = 35_000 + 30_000;

const READ_ROUTES = ["GET /alarms", "GET /events", "GET /map/events", "GET /crisis", "GET /me"];

const stepArbitrary = fc.oneof(
  fc.record({
    type: fc.constantFrom("toggleAlarm", "toggleEvent", "toggleCrisis"),
    id: fc.constantFrom("a", "b", "c"),
  }),
  fc.record({
    type: fc.constantFrom("loseResponse", "delayResponse"),
    route: fc.constantFrom(...READ_ROUTES),
  }),
  fc.record({
    type: fc.constantFrom(
      "toggleNetwork",
      "silenceSocket",
      "closeSocket",
      "expireToken",
      "reload",
      "restart",
    ),
  }),
  fc.record({
    type: fc.constantFrom("wait", "suspend"),
    durationMs: fc.constantFrom(100, 2_000, 20_000),
  }),
);

async function runStep(scenario, { type, id, route, durationMs }) {
  const { device, services } = scenario;
  const { server } = device;

  switch (type) {
    case "toggleAlarm": {
      const state = server.alarms.get(id)?.state === "active" ? "cleared" : "active";
      return server.alarms.put(buildAlarm({ id, state }));
    }
    case "toggleEvent": {
      const status = server.events.get(id)?.status === "confirmed" ? "closed" : "confirmed";
      return server.events.put(buildEvent({ id, status }));
    }
    case "toggleCrisis": {
      const openCrisis = server.crises.list().find(CRISES.isCurrent);
      return server.crises.put(openCrisis ? { ...openCrisis, status: "closed" } : buildCrisis());
    }
    case "loseResponse":
      return server.dropResponse(route, { times: 1 });
    case "delayResponse":
      return server.delay(route, 5_000, { times: 1 });
    case "toggleNetwork":
      return device.network.setConnected(!server.isLinkUp);
    case "silenceSocket":
      return server.silenceSockets();
    case "closeSocket":
      return server.closeSockets();
    case "expireToken":
      return server.expireAccessTokens();
    case "reload":
      return void services.sync.reloadCollection(ALARMS);
    case "restart":
      scenario.services = await restartServices(device, services);
      return;
    case "suspend":
      device.setAppState("background");
      await advanceTime(durationMs);
      return device.setAppState("active");
    case "wait":
      return advanceTime(durationMs);
  }
}

function listCurrentVersions(definition, rows) {
  return rows
    .filter(definition.isCurrent)
    .map(({ id, updatedAt }) => `${id} ${updatedAt}`)
    .sort();
}

it("holds the server's current rows after any sequence of changes and faults", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 30, size: "max" });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const scenario = await startSignedIn();
    const { server, network } = scenario.device;
    for (const step of steps) {
      await runStep(scenario, step);
      await advanceTime();
    }

    server.clearFaults();
    network.setConnected(true);
    await advanceTime(RECOVERY_MS);

    for (const [definition, table] of [
      [ALARMS, server.alarms],
      [EVENTS, server.events],
      [EVENT_PINS, server.events],
      [CRISES, server.crises],
    ]) {
      const { data } = scenario.services.queryClient.getQueryData(getWindowQueryKey(definition));
      expect(listCurrentVersions(definition, data.rows)).toEqual(
        listCurrentVersions(definition, table.list()),
      );
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
