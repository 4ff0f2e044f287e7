/** Runs a command's body. A failure prints its message, with no stack, and exits non-zero. */
export async function runCommand(
  body: () => void | Promise<void>,
): Promise<void> {
  try {
    await body();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}

/** Runs a check that returns its problems, and fails when there are any. */
export function runCheck(
  findProblems: () => string[] | Promise<string[]>,
  allClear: string,
) {
  return runCommand(async () => {
    const problems = await findProblems();
    if (problems.length > 0) {
      throw new Error(problems.join('\n'));
    }
    console.log(allClear);
  });
}
