import { type ChildProcess, execFile, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { REPOSITORY_DIRECTORY } from '../repositoryDirectory';

/**
 * A network namespace with a mount namespace of its own. Neither has a name: they belong to a
 * holder process that exits with this one, so not even SIGKILL leaves a link or a mount behind.
 */
export class Namespace {
  /** Runs the command that follows it inside the namespace, in the repository's root. */
  readonly commandPrefix: string[];
  private readonly nsenterOptions: string[];
  private readonly processes = new Set<ChildProcess>();

  constructor(protected readonly holder: ChildProcess) {
    this.nsenterOptions = [`--target=${holder.pid}`, '--net', '--mount', '--wd', '--'];
    this.commandPrefix = ['nsenter', ...this.nsenterOptions];
    this.trackProcess(holder);
  }

  /** Resolves with stdout, and rejects on a non-zero exit code. */
  async runCommand(...command: string[]): Promise<string> {
    const { stdout } = await promisify(execFile)('nsenter', this.createArguments(command));
    return stdout;
  }

  /** The process is killed when the namespace is removed. */
  spawnProcess(command: string[], options: SpawnOptions = {}): ChildProcess {
    return this.trackProcess(spawn('nsenter', this.createArguments(command), options));
  }

  /** The path by which this process reaches `path` as the namespace's mounts show it. */
  getOuterPath(path: string): string {
    return join(`/proc/${this.holder.pid}/root`, path);
  }

  async removeNamespace(): Promise<void> {
    const exits = [...this.processes].map((child) => once(child, 'exit'));
    for (const child of this.processes) child.kill('SIGKILL');
    await Promise.all(exits);
  }

  /** After the holder's exit its pid can belong to a process outside the namespace. */
  private createArguments(command: string[]): string[] {
    if (!this.processes.has(this.holder)) throw new Error('The namespace has been removed');
    return [...this.nsenterOptions, ...command];
  }

  private trackProcess(child: ChildProcess): ChildProcess {
    this.processes.add(child);
    return child.once('exit', () => this.processes.delete(child));
  }
}

/** Resolves with a process that is in new namespaces, and exits when its stdin closes. */
export function spawnHolder(): Promise<ChildProcess> {
  const holder = spawn('unshare', ['--net', '--mount', 'sh', '-c', 'echo ready && exec cat'], {
    cwd: REPOSITORY_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    holder.stdout.once('data', () => resolve(holder));
    holder.once('error', reject);
    holder.once('exit', (code) => reject(new Error(`unshare exited with code ${code}`)));
  });
}
