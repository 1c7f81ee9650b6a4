/**
 * `reject` and `killBefore` prevent the call. `rejectAfter` and `killAfter` let it take effect and
 * hide the result from the app.
 *
 * @typedef {'reject' | 'rejectAfter' | 'killBefore' | 'killAfter'} Fault
 */

/** Resolves once every promise chain that waits for no timer has settled. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}

/**
 * One run of the app. After `kill`, no service call takes effect or settles.
 *
 * @param {(call: { name: string, args: unknown[] }) => Fault | null} selectFault
 */
export function createSimulatedProcess(selectFault) {
  const termination = createDeferred();
  let isKilled = false;

  function kill() {
    isKilled = true;
    termination.resolve();
  }

  async function executeCall(call, invoke) {
    const fault = isKilled ? null : selectFault(call);
    if (fault === 'killBefore') kill();
    const result = isKilled || fault === 'reject' ? undefined : await invoke();
    if (fault === 'killAfter') kill();
    if (isKilled) return createDeferred().promise;
    if (fault) throw new Error(`Injected fault in ${call.name}.`);
    return result;
  }

  return {
    kill,

    interceptService(serviceName, service) {
      const methodNames = Object.keys(service).filter((key) => typeof service[key] === 'function');
      const methods = methodNames.map((methodName) => [
        methodName,
        (...args) =>
          executeCall({ name: `${serviceName}.${methodName}`, args }, () =>
            service[methodName](...args),
          ),
      ]);
      return Object.fromEntries(methods);
    },

    /**
     * Waits for `promise` and the writes that it leaves behind, or for the process to be killed.
     * The `status` of the result is 'fulfilled', 'rejected' or 'pending'.
     */
    async settleAction(promise) {
      const [settlement] = (await Promise.race([
        Promise.allSettled([promise]),
        termination.promise,
      ])) ?? [{ status: 'pending' }];
      await flushPromises();
      return { ...settlement, isKilled };
    },
  };
}
