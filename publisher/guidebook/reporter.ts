import { GuideError, type Problem, type Words } from '../problem';

type Place = Omit<Problem, 'level' | 'message'>;

/** Notes problems at one place, so that reading goes on and finds them all at once. */
export class Reporter {
  constructor(
    private readonly problems: Problem[],
    private readonly place: Place,
  ) {}

  at(place: Partial<Place>): Reporter {
    return new Reporter(this.problems, { ...this.place, ...place });
  }

  error(message: Words): void {
    this.add('error', message);
  }

  warn(message: Words): void {
    this.add('warning', message);
  }

  /** Notes here what was found in a file that this place names. */
  repeat(problems: Problem[]): void {
    for (const { level, file, message } of problems) {
      this.add(level, { de: `${file}: ${message.de}`, en: `${file}: ${message.en}` });
    }
  }

  /** The step's result, or undefined once its GuideError is noted as an error here. */
  attempt<T>(step: () => T): T | undefined {
    try {
      return step();
    } catch (fault) {
      return this.note(fault);
    }
  }

  async attemptAsync<T>(step: () => Promise<T>): Promise<T | undefined> {
    try {
      return await step();
    } catch (fault) {
      return this.note(fault);
    }
  }

  private add(level: Problem['level'], message: Words): void {
    this.problems.push({ level, ...this.place, message });
  }

  private note(fault: unknown): undefined {
    if (!(fault instanceof GuideError)) throw fault;
    this.error(fault.words);
  }
}

type Whole<T> = { [Key in keyof T]: Exclude<T[Key], undefined> };

/** True when every attempt behind the values succeeded. */
export const isWhole = <T extends object>(values: T): values is T & Whole<T> =>
  !Object.values(values).includes(undefined);
