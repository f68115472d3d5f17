/** Runs every handler even if some fail, then throws their errors together. */
export async function runAll(handlers, argument) {
  const outcomes = await Promise.allSettled(handlers.map(async (handler) => handler(argument)));
  const errors = outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} handlers failed: ${errors.join('; ')}`);
  }
}
