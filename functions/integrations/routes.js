import { ENDPOINT_LIMITS } from '../../domain/integrations/limits.js';

// Handlers load on first use, so that their parsers add nothing to other functions' cold starts.
export const ROUTES = [
  {
    method: 'POST',
    path: /^\/mail\/recipients$/,
    limits: { maxBodyBytes: 0 },
    loadHandler: async () => (await import('../emailIn/handlers.js')).handleRecipientCheck,
  },
  {
    method: 'POST',
    path: /^\/mail\/messages$/,
    limits: ENDPOINT_LIMITS.mail,
    loadHandler: async () => (await import('../emailIn/handlers.js')).handleMessage,
  },
  {
    method: 'GET',
    path: /^\/calendar\/(?<secret>[0-9a-f]{32})\.ics$/,
    limits: ENDPOINT_LIMITS.calendar,
    loadHandler: async () => (await import('../calendarFeed/handlers.js')).handleFeedRequest,
  },
  {
    method: 'POST',
    path: /^\/chat\/(?<botId>[a-z]+-[\w~-]{1,200})$/,
    limits: ENDPOINT_LIMITS.chat,
    loadHandler: async () => (await import('../chat/handlers.js')).handleChatRequest,
  },
  {
    method: 'POST',
    path: /^\/voice\/add$/,
    limits: ENDPOINT_LIMITS.voice,
    loadHandler: async () => (await import('../voice/handlers.js')).handleAddRequest,
  },
  {
    method: 'GET',
    path: /^\/voice\/due$/,
    limits: ENDPOINT_LIMITS.voice,
    loadHandler: async () => (await import('../voice/handlers.js')).handleDueRequest,
  },
];
