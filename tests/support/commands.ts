import { Command } from 'commander';
import { vi } from 'vitest';
import { addOperatorCommands } from '../../services/backend/commands/operator';

/** Runs an operator's command in this process, with a database connection of its own, and gives what it printed. */
export async function runCommand(env, ...args) {
  const quiet = { writeErr() {} };
  const program = new Command().exitOverride().configureOutput(quiet);
  addOperatorCommands(program);
  for (const name of ['DATABASE_URL', 'DATA_DIR', 'SUPPORT_CONTACT']) vi.stubEnv(name, env[name]);
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  try {
    await program.parseAsync(args, { from: 'user' });
    return printed.mock.calls.join('\n');
  } finally {
    printed.mockRestore();
    vi.unstubAllEnvs();
  }
}

/** The commands, beside a test's running server. */
export function commandsFor({ DATABASE_URL, dataDir }) {
  const text = (...args) => runCommand({ DATABASE_URL, DATA_DIR: dataDir }, ...args);
  return { text, json: async (...args) => JSON.parse(await text(...args, '--json')) };
}
