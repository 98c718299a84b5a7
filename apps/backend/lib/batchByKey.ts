import { setImmediate as nextTurn } from "node:timers/promises";

/**
 * Runs `work` one batch at a time for each key. A call never joins a batch that has begun, so its
 * answer is never older than the call.
 */
export function batchByKey<Input, Output>(
  work: (key: string, inputs: Input[]) => Promise<Output[]>,
): (key: string, input: Input) => Promise<Output> {
  type Call = { input: Input; resolve(output: Output): void; reject(error: unknown): void };
  const queues = new Map<string, Call[]>();

  async function drain(key: string, queue: Call[]): Promise<void> {
    queues.set(key, queue);
    while (queue.length > 0) {
      await nextTurn();
      const calls = queue.splice(0);
      try {
        const outputs = await work(
          key,
          calls.map((call) => call.input),
        );
        for (const [index, output] of outputs.entries()) calls[index]?.resolve(output);
      } catch (error) {
        // Those in line fail too, or each would sit through another timeout.
        for (const call of [...calls, ...queue.splice(0)]) call.reject(error);
      }
    }
    queues.delete(key);
  }

  return (key, input) =>
    new Promise((resolve, reject) => {
      const queue = queues.get(key);
      if (queue) queue.push({ input, resolve, reject });
      else void drain(key, [{ input, resolve, reject }]);
    });
}
