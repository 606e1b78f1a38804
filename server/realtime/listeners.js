/** Clients by audience, so that an event costs the same with a thousand other sockets open. */
export function createListeners() {
  const byAudience = new Map();
  const audiencesByClient = new Map();

  function remove(client) {
    for (const audience of audiencesByClient.get(client) ?? []) {
      const clients = byAudience.get(audience);
      clients.delete(client);
      if (clients.size === 0) byAudience.delete(audience);
    }
    audiencesByClient.delete(client);
  }

  function set(client, audiences) {
    remove(client);
    audiencesByClient.set(client, audiences);
    for (const audience of audiences)
      byAudience.set(audience, (byAudience.get(audience) ?? new Set()).add(client));
  }

  const hearing = (audiences) =>
    new Set(audiences.flatMap((audience) => [...(byAudience.get(audience) ?? [])]));

  return { set, remove, hearing };
}
