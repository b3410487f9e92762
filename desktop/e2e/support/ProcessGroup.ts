import { spawn, spawnSync } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

function listProcessTree(pid: number): number[] {
  const childIds = String(spawnSync('pgrep', ['--parent', String(pid)]).stdout).match(/\d+/g) ?? [];
  return [pid, ...childIds.map(Number).flatMap(listProcessTree)];
}

/** A long-running program with the processes that it starts. */
export class ProcessGroup {
  stdout = '';
  stderr = '';

  private constructor(
    private readonly child: ChildProcess,
    readonly pid: number,
  ) {
    child.stdout?.on('data', (chunk) => (this.stdout += chunk));
    child.stderr?.on('data', (chunk) => (this.stderr += chunk));
  }

  /** Rejects with ENOENT when `program` is not installed. */
  static async start(program: string, args: string[], env: NodeJS.ProcessEnv) {
    const child = spawn(program, args, { env, cwd: env.HOME, detached: true });
    await once(child, 'spawn');
    if (child.pid === undefined) throw new Error(`${program} has no process id.`);
    return new ProcessGroup(child, child.pid);
  }

  /** Returns the exit code or the signal's name, and `null` while the program runs. */
  getExitStatus() {
    return this.child.exitCode ?? this.child.signalCode;
  }

  /** Returns the ids of the program and of its descendants. */
  listProcessIds() {
    return listProcessTree(this.pid);
  }

  async kill() {
    if (this.getExitStatus() !== null) return;
    process.kill(-this.pid, 'SIGKILL');
    await once(this.child, 'exit');
  }

  /** Unlike `kill`, lets the program remove its sockets and lock files. */
  async terminate() {
    if (this.getExitStatus() !== null) return;
    process.kill(-this.pid, 'SIGTERM');
    await once(this.child, 'exit');
  }
}
