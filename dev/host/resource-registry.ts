export interface ResourceRegistry<Resource> {
  addResource(resourceId: number, resourcePromise: Promise<Resource>): Promise<Resource>;
  getResource(resourceId: number): Promise<Resource>;
  /** A no-op for a resource that is closed or failed to open. */
  closeResource(resourceId: number): Promise<void>;
  /** Includes resources that are still opening. */
  closeAll(): Promise<void>;
}

/** The connections or servers that one page has opened, by the id that the page chose. */
export function createResourceRegistry<
  Resource extends { close(): Promise<void> },
>(): ResourceRegistry<Resource> {
  const resourcesById = new Map<number, Promise<Resource>>();

  async function closeResource(resourceId: number): Promise<void> {
    const resourcePromise = resourcesById.get(resourceId);
    resourcesById.delete(resourceId);
    const resource = await resourcePromise?.catch(() => undefined);
    await resource?.close();
  }

  return {
    addResource(resourceId, resourcePromise) {
      resourcesById.set(resourceId, resourcePromise);
      return resourcePromise;
    },
    getResource: (resourceId) =>
      resourcesById.get(resourceId) ?? Promise.reject(new Error(`resourceId=${resourceId} is closed`)),
    closeResource,
    closeAll: async () => void (await Promise.all([...resourcesById.keys()].map(closeResource))),
  };
}
