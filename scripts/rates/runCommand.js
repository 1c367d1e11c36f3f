/** Runs a command's `main` and turns a failure into a message and exit code 1. */
async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}

module.exports = { runCommand };
