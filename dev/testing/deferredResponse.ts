/** Returns a route handler that stays pending until `respond` is called. */
export function createDeferredResponse(body: object) {
  let respond = () => {};
  const response = new Promise<object>(resolve => {
    respond = () => resolve(body);
  });
  return {handler: () => response, respond};
}
