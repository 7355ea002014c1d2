import isEqual from "lodash/isEqual";

import { showError } from "@/src/actions/toasts";

import { createDisk } from "./createFaultyStorage";
import { findIntegrityProblems, serializeState } from "./inspectDisk";
import { launchApp } from "./launchApp";

/** Runs the action on a copy of `initialDisk` until it ends or is killed. Errors become toasts, as in `useAction`. */
const runScenario = async (scenario, { initialDisk, chunkCount }, fault) => {
  const disk = createDisk(initialDisk);
  const { context, faults } = await launchApp(disk, { chunkCount });
  faults.injectFault(fault);
  await Promise.race([
    scenario.runAction(context).catch((error) => showError(context, error)),
    faults.killed,
  ]);
  return {
    disk,
    toast: context.toasts.getState().toast,
    writeCount: faults.getWriteCount(),
  };
};

/** Restarts on `disk`, checks the state, then repeats an unfinished action, which must now complete. */
const findRecoveryProblems = async (
  scenario,
  disk,
  { stateBefore, stateAfter },
) => {
  const { context } = await launchApp(disk);
  const problems = findIntegrityProblems(disk);
  if (context.toasts.getState().toast)
    problems.push("Start-up displayed an error");
  const state = serializeState(disk);
  if (isEqual(state, stateAfter)) return problems;
  if (!isEqual(state, stateBefore) && !scenario.isResumable?.(context))
    return [
      ...problems,
      "The state is neither the one before nor the one after",
    ];

  await scenario.runAction(context);
  if (!isEqual(serializeState(disk), stateAfter))
    problems.push("Repeating the action gave a different state");
  return [...problems, ...findIntegrityProblems(disk)];
};

const findReportingProblems = ({ disk, toast }, { stateAfter }) =>
  isEqual(serializeState(disk), stateAfter) || /storage/.test(toast?.message)
    ? []
    : ["The learner was not told of the failed write"];

export const countWrites = async (scenario, setup) =>
  (await runScenario(scenario, setup, null)).writeCount;

/** Injects a fault of `type` at each write of `scenario` in turn. Returns all problems. */
export const runWithFaults = async (scenario, setup, type) => {
  const referenceRun = await runScenario(scenario, setup, null);
  const states = {
    stateBefore: serializeState(setup.initialDisk),
    stateAfter: serializeState(referenceRun.disk),
  };
  const problems = findIntegrityProblems(referenceRun.disk);
  if (referenceRun.writeCount === 0 || referenceRun.toast?.severity === "error")
    problems.push(
      `The action fails without a fault: ${referenceRun.toast?.message}`,
    );

  for (let writeIndex = 0; writeIndex < referenceRun.writeCount; writeIndex++) {
    const run = await runScenario(scenario, setup, { type, writeIndex });
    const runProblems = [
      ...(type === "diskFull" ? findReportingProblems(run, states) : []),
      ...(await findRecoveryProblems(scenario, run.disk, states)),
    ];
    problems.push(
      ...runProblems.map((problem) => `Write ${writeIndex}: ${problem}`),
    );
  }
  return problems;
};
