/** Adds `services` to the context that each operation's `run(input, context)` receives. */
export function bindServices(services, operations) {
  return Object.fromEntries(
    Object.entries(operations).map(([name, operation]) => [
      name,
      { ...operation, run: (input, caller) => operation.run(input, { ...services, ...caller }) },
    ])
  );
}
