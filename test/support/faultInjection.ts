import { isDeepStrictEqual } from 'node:util';

import { readContents } from './installation';

export const FAILURE_MODES = [
  ['one step fails', (failingIndex) => (stepIndex) => stepIndex === failingIndex],
  ['the disk fills up', (failingIndex) => (stepIndex) => stepIndex >= failingIndex],
];

/**
 * Runs `operation` once for each of its disk steps, failing at that step, then reloads. Returns
 * the distinct outcomes, such as "rejected: old journal".
 */
export async function listOutcomesUnderFailure(services, createFailureRule, operation) {
  const { disk } = services;
  const initialState = { values: new Map(disk.values), files: new Map(disk.files) };

  async function runOperation(shouldFailStep) {
    Object.assign(disk, {
      values: new Map(initialState.values),
      files: new Map(initialState.files),
      stepCount: 0,
      shouldFailStep,
    });
    const [{ status }] = await Promise.allSettled([operation()]);
    return { status, stepCount: disk.stepCount, contents: await readContents(services) };
  }

  const oldContents = await readContents(services);
  const { contents: newContents, stepCount } = await runOperation(() => false);
  const knownContents = Object.entries({ old: oldContents, new: newContents });
  const outcomes = new Set();
  for (let failingIndex = 0; failingIndex <= stepCount; failingIndex += 1) {
    const { status, contents } = await runOperation(createFailureRule(failingIndex));
    const [name = 'damaged'] =
      knownContents.find(([, known]) => isDeepStrictEqual(contents, known)) ?? [];
    outcomes.add(`${status}: ${name} journal`);
  }
  return [...outcomes].sort();
}

export const ATOMIC_OUTCOMES = ['fulfilled: new journal', 'rejected: old journal'];
