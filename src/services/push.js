import * as z from 'zod/mini';

/**
 * The device half of push notifications. An entry point passes an implementation to the app as
 * `services.push`; test/contracts/push.js checks one.
 *
 * @typedef {object} Push
 * @property {() => Promise<'granted' | 'denied'>} requestPermission
 *   Prompts the user the first time. Later calls resolve to the current setting without a prompt.
 * @property {() => Promise<string | null>} getToken
 *   Resolves to this installation's token, or to null without permission.
 * @property {(handler: (message: PushMessage) => void) => () => void} onReceive
 *   Subscribes `handler` to pushes that arrive in the foreground and to taps on system
 *   notifications, including the tap that launched the app. Returns the unsubscribe function.
 */

/** A PushMessage. `wasTapped` distinguishes a tap from an arrival in the foreground. */
export const pushMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  wasTapped: z.boolean(),
  data: z.object({
    notificationId: z.string(),
    userId: z.string(),
    type: z.string(),
    taskId: z.nullish(z.string()),
    projectId: z.nullish(z.string()),
  }),
});
