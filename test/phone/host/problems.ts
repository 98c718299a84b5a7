const problems = new Set<string>();

/** Fails the running test at its end, even if the app catches the error and carries on. */
export function reportProblem(problem: unknown): void {
  problems.add(String((problem as Error | undefined)?.stack ?? problem));
}

export function takeProblems(): string[] {
  const taken = [...problems];
  problems.clear();
  return taken;
}

process.on("unhandledRejection", reportProblem);
