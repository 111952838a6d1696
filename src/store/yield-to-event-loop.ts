/** Cached reads and file calls resolve as microtasks, which let no touch or render through. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, 0);
  });
}
