import * as fc from "fast-check";

import { buildUser } from "../../../../test/factories";
import { listAttachmentFiles, listOutboxItems, submitDraft } from "../../../../test/submissions";
import {
  advanceTime,
  restartServices,
  signInAs,
  startSignedIn,
  type TestDevice,
} from "../../../../test/test-device";
import type { Me } from "../../../api/types";
import type { Draft } from "../../../schemas/draft";
import type { SubmissionTarget } from "../../../schemas/submission";
import type { Services } from "../../create-services";

const SEED = 20270112;
const RUN_COUNT = 80;
const TEST_TIMEOUT_MS = 180_000;

const USERS = [buildUser("fieldAgent"), buildUser("onCall")];
const TARGET_TYPES = ["event", "comment", "logEntry", "crisisEntry"] as const;
const WRITE_ROUTES = [
  "POST /media",
  "POST /events",
  "POST /events/:id/comments",
  "POST /logbook",
  "POST /crisis/:id/entries",
];

const stepArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant("submit" as const),
      targetType: fc.constantFrom(...TARGET_TYPES),
      media: fc.array(fc.constantFrom("photo" as const, "video" as const), { maxLength: 5 }),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom("loseResponse", "answer5xx", "refuse", "slowDown", "showPortal"),
      route: fc.constantFrom(...WRITE_ROUTES),
      times: fc.integer({ min: 1, max: 6 }),
    }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constantFrom(
        "toggleNetwork",
        "expireToken",
        "revokeSession",
        "restart",
        "switchUser",
        "suspend",
        "purgeMedia",
      ),
    }),
  },
  fc.record({
    type: fc.constant("wait" as const),
    durationMs: fc.constantFrom(1_000, 10_000, 45_000, 800_000),
  }),
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer T> ? T : never;

interface Scenario {
  device: TestDevice;
  services: Services;
  submitted: Draft[];
}

function chooseTarget(scenario: Scenario, type: SubmissionTarget["type"], userId: string) {
  if (type === "crisisEntry") return { type, crisisId: "crisis-1" };
  if (type !== "comment") return { type };
  const report = scenario.submitted.findLast(
    (draft) => draft.target.type === "event" && draft.userId === userId,
  );
  return report ? { type, eventId: report.id } : { type: "logEntry" as const };
}

async function switchToUser({ device, services }: Scenario, user: Me): Promise<void> {
  await services.session.signOut();
  await signInAs(device, services, user);
}

async function runStep(scenario: Scenario, step: Step): Promise<void> {
  const { device, services, submitted } = scenario;
  const { server } = device;
  const { user } = services.session.store.getState();

  switch (step.type) {
    case "submit": {
      if (!user) return signInAs(device, services, USERS[0]!);
      const target = chooseTarget(scenario, step.targetType, user.id);
      const options = { target, userId: user.id, media: step.media, text: `#${submitted.length}` };
      return void submitted.push(await submitDraft(device, services, options));
    }
    case "loseResponse":
      return server.dropResponse(step.route, step);
    case "answer5xx":
      return server.refuse(step.route, 503, "service_unavailable", step);
    case "refuse":
      return server.refuse(step.route, 403, "permission_denied", { times: 1 });
    case "slowDown":
      return server.delay(step.route, 15_000, step);
    case "showPortal":
      return server.answerWithPortalPage(step.route, step);
    case "toggleNetwork":
      return device.network.setConnected(!server.isLinkUp);
    case "expireToken":
      return server.expireAccessTokens();
    case "revokeSession":
      return server.accounts.revokeSessions();
    case "restart":
      scenario.services = await restartServices(device, services);
      return;
    case "switchUser":
      return switchToUser(scenario, USERS[user?.id === USERS[0]!.id ? 1 : 0]!);
    case "suspend":
      device.setAppState("background");
      await advanceTime(20_000);
      return device.setAppState("active");
    case "purgeMedia":
      return server.media.clear();
    case "wait":
      return advanceTime(step.durationMs);
  }
}

/** Ends the faults, and gives each user's items the time for all their attempts. */
async function recoverFromFaults(scenario: Scenario, { isRetried }: { isRetried: boolean }) {
  scenario.device.server.clearFaults();
  scenario.device.network.setConnected(true);
  for (const user of USERS) {
    await switchToUser(scenario, user);
    if (isRetried) {
      for (const { id } of listOutboxItems(scenario.services))
        scenario.services.outbox.retryItem(id);
    }
    await advanceTime(800_000);
  }
}

function listServerRecords({ server }: TestDevice) {
  const events = server.events
    .list()
    .map((event) => ({ ...event, authorId: event.reportedBy, text: event.description }));
  const entries = [server.comments, server.logEntries, server.crisisEntries].map((table) =>
    table.list(),
  );
  return [...events, ...entries.flat()].map(({ id, authorId, text, media }) => ({
    id,
    authorId,
    text,
    mediaIds: media.map((item) => item.id),
  }));
}

function toExpectedRecord({ id, userId, values }: Draft) {
  const mediaIds = values.attachments.map((attachment) => attachment.id);
  return { id, authorId: userId, text: values.text, mediaIds };
}

function expectSentOrVisiblyHeld({ device, services }: Scenario, draft: Draft): void {
  const items = listOutboxItems(services);
  const item = items.find(({ id }) => id === draft.id);
  if (!item) {
    expect(listServerRecords(device)).toContainEqual(toExpectedRecord(draft));
    return;
  }
  // A comment stays queued behind its failed report.
  const { target, values } = draft;
  const parent = items.find(({ id }) => target.type === "comment" && id === target.eventId);
  expect([item.state, parent?.state]).toContain("failed");
  expect(item).toMatchObject({
    userId: draft.userId,
    payload: { text: values.text },
    attachments: values.attachments,
  });
  const fileNames = values.attachments.map(({ fileName }) => fileName);
  expect(listAttachmentFiles(device)).toEqual(expect.arrayContaining(fileNames));
}

function checkScenarios(checkOutcome: (scenario: Scenario) => Promise<void>): Promise<void> {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 30, size: "max" });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const scenario: Scenario = { ...(await startSignedIn()), submitted: [] };
    for (const step of steps) {
      await runStep(scenario, step);
      await advanceTime();
    }
    await checkOutcome(scenario);
    scenario.services.stopAll();
  });
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

describe("through random faults, restarts and user switches", () => {
  it(
    "each submission reaches the server whole, or is visibly failed with its content intact",
    () =>
      checkScenarios(async (scenario) => {
        await recoverFromFaults(scenario, { isRetried: false });

        for (const draft of scenario.submitted) expectSentOrVisiblyHeld(scenario, draft);
      }),
    TEST_TIMEOUT_MS,
  );

  it(
    "retrying leaves each submission on the server exactly once, and no file on the phone",
    () =>
      checkScenarios(async (scenario) => {
        await recoverFromFaults(scenario, { isRetried: true });

        const records = listServerRecords(scenario.device);
        const expectedRecords = scenario.submitted.map(toExpectedRecord);
        expect(records).toHaveLength(expectedRecords.length);
        expect(records).toEqual(expect.arrayContaining(expectedRecords));
        expect(listAttachmentFiles(scenario.device)).toEqual([]);
      }),
    TEST_TIMEOUT_MS,
  );
});
