/** The server's time, estimated from its latest reply. Device clocks can be wrong. */
export function createServerClock(clock) {
  let wallOffset = 0;
  let monotonicOffset = null;

  return {
    synchronize(serverTime) {
      wallOffset = serverTime - clock.getWallTime();
      monotonicOffset = serverTime - clock.getMonotonicTime();
    },
    /** The best estimate, for dating edits. */
    getNow: () => clock.getWallTime() + wallOffset,
    /** For cursors: it can lag after sleep, but a changed device clock cannot put it ahead. */
    getPastTime: () => Math.floor(clock.getMonotonicTime() + monotonicOffset),
  };
}
