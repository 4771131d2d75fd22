import { compileLine, formatValue, RuntimeError, Task } from '@tinwire/language/board';
import type { CodedMessage } from '@tinwire/protocol';
import { describeError } from './errors';
import type { ScriptEnvironment } from './scriptEnvironment';
import type { TerminalResult } from './types';

const MAX_RUNNING_LINE_COUNT = 4;

/** A typed word that resembles no variable, such as `help`, is answered with the terminal's usage. */
function explainUndefinedName(error: CodedMessage): CodedMessage {
  const isTypedName = error.code === 'undefined-name' && error.line === undefined;
  return isTypedName && !error.parameters.suggestion
    ? { ...error, code: 'terminal-undefined-name' }
    : error;
}

/** Runs terminal lines as tasks of the script. A line that never ends is ended by Stop or Restart. */
export class LineEvaluator {
  private readonly resolvers = new Set<(result: TerminalResult) => void>();

  constructor(private readonly environment: ScriptEnvironment) {}

  async evaluateLine(text: string): Promise<TerminalResult> {
    try {
      return await this.runLine(text);
    } catch (error) {
      // The line of a syntax error is left out, since it would read as a line of the script.
      const { code, parameters } = describeError(error);
      return { error: { code, parameters } };
    }
  }

  /** Settles the lines whose tasks a stop has cancelled. */
  settleRunningLines(): void {
    for (const resolve of this.resolvers) resolve({ text: null });
    this.resolvers.clear();
  }

  private runLine(text: string): Promise<TerminalResult> {
    const { program, scheduler, peripherals } = this.environment;
    if (scheduler.isStopped) return Promise.resolve({ text: null });
    if (this.resolvers.size >= MAX_RUNNING_LINE_COUNT) throw new RuntimeError('terminal-busy');
    const { routine, hasValue } = compileLine(text, program);
    const task = new Task(routine, this.environment);

    return new Promise((resolve) => {
      this.resolvers.add(resolve);
      scheduler.startTask(task, (error: CodedMessage | null) => {
        this.resolvers.delete(resolve);
        if (error) {
          peripherals.enterSafeStates(routine);
          resolve({ error: explainUndefinedName(error) });
        } else {
          resolve({ text: hasValue || task.result !== null ? formatValue(task.result) : null });
        }
      });
    });
  }
}
