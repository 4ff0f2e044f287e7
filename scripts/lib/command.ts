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
