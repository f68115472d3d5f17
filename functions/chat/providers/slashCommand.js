export function readFormField({ rawBody }, name) {
  return new URLSearchParams(rawBody.toString()).get(name) ?? '';
}

/** Reads the slash command form that Slack defines and Mattermost also sends. */
export function parseSlashCommand(request) {
  const userId = readFormField(request, 'user_id');
  return {
    senderId: userId && `${readFormField(request, 'team_id')}:${userId}`,
    senderName: readFormField(request, 'user_name'),
    requestId: readFormField(request, 'trigger_id'),
    trigger: readFormField(request, 'command'),
    text: readFormField(request, 'text'),
  };
}
