const MINUTE_MS = 60_000;

/**
 * How many milliseconds a zone's clocks are ahead of UTC at an instant. It reads the clock face,
 * since `@date-fns/tz` asks `Intl` for a format of offset that Hermes may lack, and then gives NaN.
 */
export function offsetsIn(timeZone: string): (instant: number) => number {
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });
  return instant => {
    const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = clock
      .format(instant)
      .split(/\D+/)
      .map(Number);
    // Some engines write midnight as 24.
    const face = Date.UTC(year, month - 1, day, hour % 24, minute);
    return face - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
  };
}
