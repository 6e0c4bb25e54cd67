/** Prints the error of a failed `job`, and lets the caller go on to the next. */
export async function reportJobError(
  name: string,
  job: () => Promise<void>,
): Promise<void> {
  try {
    await job();
  } catch (error) {
    // Playwright wraps a page's error in a prefix and a stack trace.
    const message = (error as Error).message.replace(
      /^jsHandle\.evaluate: |\n\s+at .*/g,
      '',
    );
    console.error(`${name}: ${message}`);
    process.exitCode = 1;
  }
}
