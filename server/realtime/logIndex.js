/** The ids of the log's events by audience, so that a replay reads only its own. */
export function createLogIndex() {
  const idsByAudience = new Map();

  function add({ id, audience }) {
    for (const key of audience.split(' ')) {
      if (!idsByAudience.has(key)) idsByAudience.set(key, []);
      idsByAudience.get(key).push(id);
    }
  }

  function idsAfter(audiences, since) {
    const lists = audiences.map((key) => idsByAudience.get(key) ?? []);
    return [
      ...new Set(lists.flatMap((ids) => ids.slice(ids.findLastIndex((id) => id <= since) + 1))),
    ];
  }

  function dropBefore(oldestId) {
    for (const [key, ids] of idsByAudience) {
      const firstKept = ids.findIndex((id) => id >= oldestId);
      if (firstKept < 0) idsByAudience.delete(key);
      else ids.splice(0, firstKept);
    }
  }

  return { add, idsAfter, dropBefore };
}
