/** Hears the errors that no screen catches, such as one thrown by a tap's handler. */
export function onUncaughtError(listener) {
  const usualHandler = global.ErrorUtils.getGlobalHandler();
  global.ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    usualHandler(error, isFatal);
  });
  return () => global.ErrorUtils.setGlobalHandler(usualHandler);
}

export const recoverFromCrash = (drawAgain) => drawAgain();
