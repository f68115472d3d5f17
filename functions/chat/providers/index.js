import { mattermost } from './mattermost.js';
import { slack } from './slack.js';
import { teams } from './teams.js';

/**
 * A provider adapts one chat service to the shared commands:
 * - `isAuthentic({ headers, rawBody }, secret, now)` verifies a request.
 * - `parseRequest(request)` gives `{ senderId, senderName, requestId, trigger, text }`.
 * - `formatReply(message)` and `formatPost(message)` give the JSON of a reply or a webhook post.
 * - `isReplyPublic` is true when the whole channel sees replies.
 *
 * A message is a list of lines. A line is a list of `{ text, url?, isCode? }` spans, whose text is
 * literal: it is never interpreted as markup or as a mention.
 */
export const PROVIDERS = { slack, mattermost, teams };
