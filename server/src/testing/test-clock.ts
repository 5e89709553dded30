import { add, type Duration } from 'date-fns';
import type { Clock } from '../clock';

/** Stands still until a test moves it. It starts on a Monday morning. */
export class TestClock implements Clock {
  private current = new Date('2027-03-01T09:00:00Z');

  now(): Date {
    return new Date(this.current);
  }

  set(instant: Date | string): void {
    this.current = new Date(instant);
  }

  advance(duration: Duration): void {
    this.current = add(this.current, duration);
  }
}
